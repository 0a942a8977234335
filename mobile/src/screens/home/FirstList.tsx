/** Home's first list: the saved entries, else the guide's picks, else well-known services. */

import type { EntryRow, Home } from '@outage/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '../../components/Awaiting';
import { EntryGroup } from '../../components/EntryGroup';
import { EntryItem } from '../../components/EntryItem';
import { RowCard, Section, TextLink } from '../../components/ui';
import type { Reply, Stamped } from '../../domain/reads';
import { useCountry } from '../../hooks/useCountry';
import { useWorstFirst } from '../../hooks/useHomeSaves';
import type { SavedRows } from '../../hooks/useSaved';
import { countryInSentence } from '../../i18n/countryName';
import { useAppNavigation } from '../../navigation/useAppNavigation';

function Saved({ rows }: { rows: Stamped<EntryRow>[] }): ReactElement {
  return (
    <RowCard>
      {useWorstFirst(rows).map(({ item, stamp }) => (
        <EntryItem key={item.id} row={item} stamp={stamp} />
      ))}
    </RowCard>
  );
}

export function FirstList({ home, saves }: { home: Reply<Home>; saves: SavedRows }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const country = countryInSentence(useCountry());
  const { hasGuide, picks } = home.body;
  const guideLink = hasGuide && (
    <TextLink
      variant="micro"
      label={t('home.guide')}
      onPress={() => navigation.navigate('Guide')}
    />
  );

  if (!saves.rows && !saves.reads.some(({ failure }) => failure)) return <Loading rows={3} />;
  if (saves.rows?.length) {
    return (
      <Section label={t('home.saved')} aside={guideLink}>
        <Saved rows={saves.rows} />
      </Section>
    );
  }
  return (
    <Section
      label={hasGuide ? t('home.picks', { country }) : t('home.wellKnown')}
      aside={guideLink}
    >
      <EntryGroup rows={picks} stamp={home} />
    </Section>
  );
}
