/** The services most reported in the last hour. */

import type { Home } from '@outage/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryGroup } from '../../components/EntryGroup';
import { Card, Section, Type } from '../../components/ui';
import { stamped, type Reply } from '../../domain/reads';
import { useCountry } from '../../hooks/useCountry';
import { countryInSentence } from '../../i18n/countryName';

export function Trending({ home }: { home: Reply<Home> }): ReactElement {
  const { t } = useTranslation();
  const country = countryInSentence(useCountry());
  const { trending } = home.body;
  return (
    <Section label={t('home.trending')} aside={t('home.lastHour')}>
      {trending.length > 0 ? (
        <EntryGroup
          rows={stamped(trending, home)}
          metaOf={({ hourCount }) => t('common.reports', { count: hourCount })}
        />
      ) : (
        <Card>
          <Type tone="softInk">{t('home.quiet', { country })}</Type>
        </Card>
      )}
    </Section>
  );
}
