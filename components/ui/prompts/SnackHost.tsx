import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { Txt } from '@/components/ui/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { undoSnack, usePromptStore, type Snack } from '@/stores/promptStore';
import { radius, space, themedStyles } from '@/theme';

// Clear of the bottom bar, and of a page's footer.
const LIFT = 88;

function SnackBar({ snack }: { snack: Snack }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(snack.message);
  return (
    <Entrance style={[styles.snack, !snack.undo && styles.untouchable]}>
      <Txt variant="chip" color="fgStrong" numberOfLines={3} style={styles.message}>
        {snack.message}
      </Txt>
      {snack.undo && <Button kind="plain" label={t('common.undo')} onPress={() => undoSnack(snack)} />}
    </Entrance>
  );
}

export function SnackHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const snacks = usePromptStore((state) => state.snacks);
  return (
    <View role="status" style={[styles.stack, { bottom: insets.bottom + LIFT }]}>
      {snacks.map((snack) => (
        <SnackBar key={snack.id} snack={snack} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  stack: { position: 'absolute', left: space.gutter, right: space.gutter, gap: 6, pointerEvents: 'box-none' },
  snack: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.gap,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: c.fieldEdge,
    backgroundColor: c.track,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: space.gap },
}));
