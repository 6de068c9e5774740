import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Txt } from '@/components/ui/Txt';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOwnNumber } from '@/hooks/useOwnNumber';
import { services } from '@/lib/boot/services';
import { removeOwnNumber, setFindable, type Discovery } from '@/lib/people/discovery';
import { useAccountStore } from '@/stores/accountStore';
import { snack } from '@/stores/promptStore';
import { OwnNumberField } from './OwnNumberField';

interface Props {
  opened: Discovery;
}

/** Each control changes only once the server has agreed, so that it never promises privacy that is not there. */
export function DiscoveryForm({ opened }: Props) {
  const { t } = useTranslation();
  const handle = useAccountStore(({ me }) => me?.handle);
  const [findable, showFindable] = useState(opened.findable);
  const [hasNumber, showHasNumber] = useState(opened.hasNumber);
  const number = useOwnNumber();
  useLeaveGuard(number.value !== '');

  const [toggle] = useAction(async (wanted: boolean) => {
    await setFindable(services(), wanted);
    showFindable(wanted);
  });
  const [save, saving] = useAction(async () => {
    if (!number.value || !number.check()) return;
    await number.save();
    showHasNumber(true);
    snack(t('people.discovery.justSaved'));
  });
  const [remove, removing] = useAction(async () => {
    await removeOwnNumber(services());
    showHasNumber(false);
    snack(t('people.discovery.removed'));
  });

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={findable ? 'eye' : 'eye-off'}
          title={t('people.discovery.switch')}
          caption={t(findable ? 'people.discovery.on' : 'people.discovery.off')}
          value={findable}
          onChange={toggle}
        />
        {hasNumber && (
          <Row
            icon="call"
            title={t('people.discovery.saved')}
            caption={t('people.discovery.savedCaption')}
            action={
              <IconButton
                bare
                icon="trash-outline"
                color="hazard"
                label={t('people.discovery.removeNumber')}
                busy={removing}
                onPress={remove}
              />
            }
          />
        )}
      </RowGroup>
      <Card>
        <OwnNumberField
          {...number.props}
          label={hasNumber ? t('people.discovery.newNumber') : undefined}
          onSubmitEditing={save}
        />
        <Button label={t('people.discovery.saveNumber')} disabled={!number.value} busy={saving} onPress={save} />
      </Card>
      <Txt center variant="caption">
        {t('people.discovery.byHandle', { handle })}
      </Txt>
    </>
  );
}
