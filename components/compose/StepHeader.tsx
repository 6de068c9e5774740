import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Segment } from '@/components/ui/Segments';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { STEPS, type Step } from '@/lib/reviews/draft';
import { dispatchDraft } from '@/stores/draftStore';
import { sizes, space } from '@/theme';

interface Props {
  current: Step;
}

export const StepHeader = memo(function StepHeader({ current }: Props) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.steps}>
      {STEPS.map((step, index) => (
        <Tap
          key={step}
          role="tab"
          aria-selected={step === current}
          onPress={() => dispatchDraft({ type: 'goTo', step })}
          style={styles.step}
        >
          <Segment filled={index <= STEPS.indexOf(current)} />
          <Txt variant="label" color={step === current ? 'action' : 'fgQuiet'} maxFontSizeMultiplier={1.5}>
            {t(`compose.steps.${step}`)}
          </Txt>
        </Tap>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.tight, paddingHorizontal: space.gutter },
  step: { flex: 1, minHeight: sizes.touch, gap: 6, paddingTop: 14 },
});
