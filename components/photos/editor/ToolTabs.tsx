import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { TOOLS, type Tool } from '@/lib/photos/editing/drags';
import { alpha, radius, sizes, space, themedStyles } from '@/theme';

const ICONS: Record<Tool, IconName> = {
  crop: 'crop-outline',
  filter: 'color-filter-outline',
  draw: 'brush-outline',
  text: 'text-outline',
  erase: 'color-wand-outline',
};

interface Props {
  tool: Tool;
  onChoose(tool: Tool): void;
}

export function ToolTabs({ tool, onChoose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {TOOLS.map((name) => {
        const ink = name === tool ? 'action' : 'fgQuiet';
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={name === tool}
            onPress={() => onChoose(name)}
            style={[styles.tab, name === tool && styles.selected]}
          >
            <Icon name={ICONS[name]} size={22} color={ink} />
            <Txt variant="label" color={ink} maxFontSizeMultiplier={1.1}>
              {t(`editor.tools.${name}`)}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((c) => ({
  tabs: { flexDirection: 'row', marginTop: -space.tight, marginHorizontal: -space.gap },
  tab: {
    flex: 1,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: alpha(c.action, 0.1) },
}));
