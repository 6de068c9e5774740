import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SuggestionRow } from '@/components/people/SuggestionRow';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';
import { services } from '@/lib/boot/services';
import { dismissSuggestion } from '@/lib/people/suggestions';
import type { Suggestion } from '@/lib/people/tables';
import { snack } from '@/stores/promptStore';
import { Face } from './Face';

interface Props {
  suggestion: Suggestion;
}

export function SuggestedFriend({ suggestion }: Props) {
  const { t } = useTranslation();
  const name = suggestion.contactName || suggestion.displayName;
  const [dismiss] = useAction(async () => {
    await dismissSuggestion(services(), suggestion.id);
    snack(t('inbox.dismissed', { name }), () => dismissSuggestion(services(), suggestion.id, false));
  });
  return (
    <SuggestionRow match={suggestion} leading={<Face person={suggestion} unread={!suggestion.read} />}>
      <IconButton
        bare
        icon="close"
        color="fgQuiet"
        label={t('inbox.dismissSuggestion', { name })}
        onPress={dismiss}
        style={styles.dismiss}
      />
    </SuggestionRow>
  );
}

const styles = StyleSheet.create({
  dismiss: { marginLeft: -8, marginRight: -12 },
});
