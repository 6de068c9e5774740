import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/ui/Loaded';
import type { RowProps } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Strip } from '@/components/ui/Strip';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Txt } from '@/components/ui/Txt';
import { offerPushes } from '@/hooks/offerPushes';
import { useFetched } from '@/hooks/useFetched';
import { useLive } from '@/hooks/useLive';
import { services } from '@/lib/boot/services';
import { PREF_NAMES, readPrefs, refreshPrefs, setPref, type PrefName } from '@/lib/inbox/prefs';
import { useConnectionStore } from '@/stores/connectionStore';
import { showError } from '@/stores/promptStore';
import { askForPushes, usePushStore } from '@/stores/pushStore';

const LOOKS: Record<PrefName, Pick<RowProps, 'icon' | 'color'>> = {
  friendPost: { icon: 'restaurant', color: 'highlight' },
  newFollower: { icon: 'person-add', color: 'action' },
  reaction: { icon: 'happy', color: 'action' },
};

function flip(name: PrefName, enabled: boolean) {
  setPref(services(), name, enabled).catch(showError);
  if (enabled) void offerPushes();
}

export function NotificationSwitches() {
  const { t } = useTranslation();
  const permission = usePushStore((state) => state.permission);
  const online = useConnectionStore((state) => state.online);
  const kept = useLive(readPrefs, ['notificationPrefs']);
  const fetched = useFetched(refreshPrefs);
  const live = kept.data === null ? { ...fetched, data: undefined } : { ...kept, data: kept.data };

  return (
    <Loaded live={live} skeleton={<Skeleton count={3} />}>
      {(prefs) => (
        <>
          {!online && <Strip inset text={t('inbox.settings.offline')} />}
          {(permission === 'undetermined' || permission === 'denied') && (
            <Strip
              inset
              icon="notifications-off-outline"
              text={t('inbox.push.offTitle')}
              action={{ label: t('inbox.settings.turnOn'), onPress: askForPushes }}
            />
          )}
          <Section title={t('inbox.settings.tellMe')}>
            <RowGroup>
              {PREF_NAMES.map((name) => (
                <SwitchRow
                  key={name}
                  {...LOOKS[name]}
                  title={t(`inbox.settings.${name}.title`)}
                  caption={t(`inbox.settings.${name}.caption`)}
                  value={prefs[name]}
                  onChange={(enabled) => flip(name, enabled)}
                />
              ))}
            </RowGroup>
          </Section>
          <Txt variant="caption">{t('inbox.settings.inboxStillFills')}</Txt>
          {permission === 'unavailable' && <Txt variant="caption">{t('inbox.settings.phonesOnly')}</Txt>}
        </>
      )}
    </Loaded>
  );
}
