/** The row above a stacked screen's heading: Back, and the screen's own controls. */

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { SPACING } from '../theme';
import { IconButton, Stack } from './ui';

export function BackRow({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Stack spread style={styles.row}>
      <IconButton icon="back" label={t('common.back')} onPress={navigation.goBack} />
      <Stack row gap={10} style={styles.controls}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.row, paddingBottom: 4 },
  controls: { flexShrink: 1, flexWrap: 'wrap', justifyContent: 'flex-end' },
});
