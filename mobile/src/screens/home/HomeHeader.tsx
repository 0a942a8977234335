/** Home's top row: the country, when its data arrived, and a refresh that needs no pull. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Stack, Touch, Type, type PullToRefresh } from '../../components/ui';
import type { Read } from '../../domain/reads';
import { useCountry } from '../../hooks/useCountry';
import { countryName } from '../../i18n/countryName';
import { formatMoment } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function HomeHeader({ home, pull }: { home: Read; pull: PullToRefresh }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const country = countryName(useCountry());
  const updated = home.reply
    ? t('home.updated', { time: formatMoment(home.reply.fetchedAt) })
    : t(home.failure ? 'home.notUpdated' : 'home.updating');

  return (
    <Stack row style={styles.row}>
      <Touch
        aria-label={t('home.changeCountry', { country, updated })}
        onPress={() => navigation.navigate('Country')}
        style={styles.place}
      >
        <Stack row gap={10}>
          <Icon name="pin" size={16} />
          <View style={styles.place}>
            <Type variant="micro" tone="softInk">
              {country}
            </Type>
            <Type variant="strong">{updated}</Type>
          </View>
        </Stack>
      </Touch>
      <IconButton
        icon="refresh"
        label={t('common.refresh')}
        busy={pull.refreshing}
        onPress={pull.onRefresh}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', marginVertical: -4 },
  place: { flexShrink: 1 },
});
