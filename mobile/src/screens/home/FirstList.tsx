/** Home's first list: the saved entries, else the guide's picks, else well-known services. */

import type { Home } from '@outage/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryGroup } from '../../components/EntryGroup';
import { Loading } from '../../components/Loading';
import { Section, TextLink } from '../../components/ui';
import { stamped, type Reply } from '../../domain/reads';
import { useCountry } from '../../hooks/useCountry';
import { useWorstFirst } from '../../hooks/useHomeSaves';
import type { SavedRows } from '../../hooks/useSaved';
import { countryInSentence } from '../../i18n/countryName';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function FirstList({ home, saves }: { home: Reply<Home>; saves: SavedRows }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const country = countryInSentence(useCountry());
  const saved = useWorstFirst(saves.rows ?? []);
  const { hasGuide, picks } = home.body;
  const guideLink = hasGuide && (
    <TextLink
      variant="micro"
      label={t('home.guide')}
      onPress={() => navigation.navigate('Guide')}
    />
  );

  if (!saves.rows && !saves.reads.some(({ failure }) => failure)) return <Loading rows={3} />;
  if (saved.length > 0) {
    return (
      <Section label={t('home.saved')} aside={guideLink}>
        <EntryGroup rows={saved} />
      </Section>
    );
  }
  return (
    <Section
      label={hasGuide ? t('home.picks', { country }) : t('home.wellKnown')}
      aside={guideLink}
    >
      <EntryGroup rows={stamped(picks, home)} />
    </Section>
  );
}
