/** Settings: groups of rows, over the version. */

import { APPEARANCES } from '@outage/contract/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import app from '../../../app.json';
import { Page } from '../../components/Page';
import {
  Icon,
  ListRow,
  RowCard,
  ScreenHeader,
  ScreenScroll,
  Section,
  Select,
  Type,
} from '../../components/ui';
import { useCountry } from '../../hooks/useCountry';
import { countryName } from '../../i18n/countryName';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { chooseAppearance, usePreferences } from '../../stores/preferences';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const country = useCountry();
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (
    <Page>
      <ScreenScroll>
        <ScreenHeader label={t('app.name')} heading={t('tabs.Settings')} />
        <Section label={t('settings.general')}>
          <RowCard>
            <ListRow
              title={t('country.heading')}
              leading={<Icon name="pin" size={16} />}
              trailing={<Type tone="softInk">{countryName(country)}</Type>}
              chevron
              onPress={() => navigation.navigate('Country')}
            />
            <ListRow
              title={t('settings.appearance')}
              leading={<Icon name="sunMoon" size={16} />}
              trailing={
                <Select
                  label={t('settings.appearance')}
                  options={APPEARANCES.map((value) => ({
                    value,
                    label: t(`settings.appearances.${value}`),
                  }))}
                  value={appearance}
                  onChange={chooseAppearance}
                />
              }
            />
          </RowCard>
        </Section>
        <Section label={t('settings.information')}>
          <RowCard>
            <ListRow
              title={t('settings.about')}
              leading={<Icon name="info" size={16} />}
              chevron
              onPress={() => navigation.navigate('About')}
            />
          </RowCard>
        </Section>
        <Type variant="micro" tone="quietInk">
          {t('settings.version', { version: app.expo.version })}
        </Type>
      </ScreenScroll>
    </Page>
  );
}
