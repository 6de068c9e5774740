import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dormant } from '@/components/ui/Dormant';
import { IconButton } from '@/components/ui/IconButton';
import { Scroller } from '@/components/ui/Scroller';
import { CurrentSheet } from '@/hooks/useUnsavedSheet';
import { onSystemBack } from '@/lib/device/systemBack';
import { dismissSheet, topSheet, usePromptStore, type Sheet } from '@/stores/promptStore';
import { Question } from './Question';
import { SheetFrame } from './SheetFrame';

function SheetContent({ sheet }: { sheet: Sheet }) {
  const { t } = useTranslation();
  const { content, close } = sheet;
  if ('choices' in content) {
    return (
      <Scroller>
        <Question {...content} onAnswer={close} />
      </Scroller>
    );
  }
  return (
    <CurrentSheet value={sheet.id}>
      {content.scroll === false ? content.render(close) : <Scroller>{content.render(close)}</Scroller>}
      <IconButton
        bare
        icon="close"
        color="fgQuiet"
        label={t('common.close')}
        onPress={() => dismissSheet(sheet)}
        style={styles.close}
      />
    </CurrentSheet>
  );
}

export function SheetHost() {
  const sheets = usePromptStore((state) => state.sheets);
  const top = usePromptStore(topSheet);
  useEffect(() => top && onSystemBack(() => void dismissSheet(top)), [top]);

  return sheets.map((sheet) => (
    <Dormant key={sheet.id} when={sheet !== top} style={styles.layer}>
      <SheetFrame title={sheet.content.title} closing={sheet.closing} onDismiss={() => void dismissSheet(sheet)}>
        <SheetContent sheet={sheet} />
      </SheetFrame>
    </Dormant>
  ));
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  close: { position: 'absolute', top: 17, right: 6 },
});
