import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  return (
    <PersonRow
      {...row}
      person={match}
      title={match.contactName || match.displayName}
      action={
        <>
          <FollowButton person={match} />
          {children}
        </>
      }
    >
      <Txt variant="caption">{t(`people.contacts.matchedBy.${match.matchedBy}`)}</Txt>
    </PersonRow>
  );
}
