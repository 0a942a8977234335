/** Home's first list: the guide's picks, or well-known services where a country has no guide. */

import type { Home } from '@outage/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryGroup } from '../../components/EntryGroup';
import { Section, TextLink } from '../../components/ui';
import type { Reply } from '../../domain/reads';
import { useCountry } from '../../hooks/useCountry';
import { countryInSentence } from '../../i18n/countryName';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function Picks({ home }: { home: Reply<Home> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const country = countryInSentence(useCountry());
  const { hasGuide, picks } = home.body;
  return (
    <Section
      label={hasGuide ? t('home.picks', { country }) : t('home.wellKnown')}
      aside={
        hasGuide && (
          <TextLink
            variant="micro"
            label={t('home.guide')}
            onPress={() => navigation.navigate('Guide')}
          />
        )
      }
    >
      <EntryGroup rows={picks} stamp={home} />
    </Section>
  );
}
