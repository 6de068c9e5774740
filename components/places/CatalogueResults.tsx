import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { useCatalogueAround, useCatalogueMatches } from '@/hooks/useCatalogue';
import type { LatLng } from '@/lib/base/types';
import { services } from '@/lib/boot/services';
import { typedWords } from '@/lib/places/searchWords';
import { useAccountStore } from '@/stores/accountStore';
import { askForLocation } from '@/stores/positionStore';
import { FoundPlaces, type Picking } from './FoundPlaces';

interface Props extends Picking {
  query: string;
  near: LatLng | null;
}

/** The catalogue's part of a place search. A build without a server has none. */
export function CatalogueResults({ query, near, ...picking }: Props) {
  const { t } = useTranslation();
  const signedIn = useAccountStore((state) => state.status === 'signedIn');
  const [asked, setAsked] = useState(false);
  const words = useMemo(() => typedWords(query), [query]);

  if (!services().remote) return null;
  if (query.trim()) return words.length > 0 && <Matches query={query.trim()} words={words} near={near} {...picking} />;

  // Someone without an account expects nothing to leave the phone until they ask.
  const waitsForTap = !asked && !(signedIn && near);
  return (
    <Section title={t('places.search.around')}>
      {waitsForTap && (
        <RowGroup>
          <Row
            icon="navigate"
            title={t('places.search.lookAround')}
            caption={t('places.search.lookAroundWhy')}
            onPress={async () => setAsked(near !== null || (await askForLocation()))}
          />
        </RowGroup>
      )}
      {!waitsForTap &&
        (near ? <Around near={near} {...picking} /> : <Txt variant="caption">{t('places.search.locating')}</Txt>)}
    </Section>
  );
}

function Matches({ query, words, near, ...picking }: Props & { words: string[] }) {
  const { t } = useTranslation();
  const found = useCatalogueMatches(words, near);
  return (
    <Section title={t('places.search.more')}>
      <FoundPlaces found={found} near={near} whenEmpty={t('places.search.nothingFound', { query })} {...picking} />
    </Section>
  );
}

function Around({ near, ...picking }: Picking & { near: LatLng }) {
  const { t } = useTranslation();
  const found = useCatalogueAround(near);
  return <FoundPlaces found={found} near={near} whenEmpty={t('places.search.nothingAround')} {...picking} />;
}
