/** Outlines of content that is on its way: list rows, or the placeholders given. */

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../theme';
import { Placeholder, Stack } from './ui';

export interface LoadingProps {
  /** How many list rows to outline, unless the children are the placeholders. */
  rows?: number;
  children?: ReactNode;
}

function RowPlaceholder(): ReactElement {
  return (
    <Stack row gap={SPACING.row} style={styles.row}>
      <Placeholder width={SIZES.tile} height={SIZES.tile} />
      <Stack fill>
        <Placeholder width="60%" height={14} />
        <Placeholder width="35%" height={10} />
      </Stack>
      <Placeholder width={76} height={24} />
    </Stack>
  );
}

export function Loading({ rows = 0, children }: LoadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} gap={rows ? 0 : 8}>
      {Array.from({ length: rows }, (_, row) => (
        <RowPlaceholder key={row} />
      ))}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.row },
});
