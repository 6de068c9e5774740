import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { RowProps } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import type { ContactMatch } from '@/lib/people/tables';
import { FollowButton } from './FollowButton';
import { PersonRow } from './PersonRow';

interface Props extends Pick<RowProps, 'leading'> {
  match: ContactMatch;
  /** One more control, after Follow. */
  children?: ReactNode;
}

/** A contact who has an account, under the name that the address book gives them. */
export function SuggestionRow({ match, children, ...row }: Props) {
  const { t } = useTranslation();
  const action = (
    <>
      <FollowButton person={match} />
      {children}
    </>
  );
  return (
    <View>
      <PersonRow {...row} person={match} title={match.contactName || match.displayName} action={action} />
      {match.matchedBy === 'phone' && (
        <View style={styles.caution}>
          <Icon name="information-circle-outline" size={15} color="fgQuiet" />
          <Txt variant="caption" style={styles.words}>
            {t('people.contacts.unverified')}
          </Txt>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caution: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 14, paddingBottom: 10 },
  words: { flex: 1 },
});
