import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { dotted } from '@/lib/base/text';
import { services } from '@/lib/boot/services';
import { unsentRecommendations, type Outgoing } from '@/lib/inbox/sending';
import { namesInWords, placesInWords } from '@/lib/inbox/wording';
import { snack } from '@/stores/promptStore';
import { space } from '@/theme';

/** Recommendations that are still on the phone, each with a way to take it back. */
export function WaitingToSend() {
  const { t } = useTranslation();
  const { db, identity } = services();
  const waiting = useLive(unsentRecommendations.read, ['unsentActions'], identity.accountId).data;
  const [withdraw] = useAction(async (outgoing: Outgoing) => {
    if (!(await unsentRecommendations.withdraw(services(), outgoing.id))) return;
    snack(t('inbox.waiting.withdrawn'), () => db.write((tx) => unsentRecommendations.add(tx, outgoing.id, outgoing)));
  });
  if (!waiting?.length) return null;
  return (
    <View style={styles.waiting}>
      <Section title={t('inbox.waiting.title')}>
        <RowGroup>
          {waiting.map((outgoing) => (
            <Row
              key={outgoing.id}
              icon="time-outline"
              color="highlight"
              title={placesInWords(outgoing.places)}
              caption={dotted(t('inbox.waiting.to', { names: namesInWords(outgoing.to) }), outgoing.message)}
              action={
                <IconButton
                  bare
                  icon="close"
                  color="fgQuiet"
                  label={t('inbox.waiting.withdraw', { what: placesInWords(outgoing.places) })}
                  onPress={() => withdraw(outgoing)}
                />
              }
            />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { paddingBottom: space.wide },
});
