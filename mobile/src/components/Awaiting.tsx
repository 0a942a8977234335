/** Stands in for content that has no reply yet: placeholders, or the reason once its read failed. */

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Read } from '../domain/reads';
import { SIZES, SPACING } from '../theme';
import { EmptyState, Placeholder, Stack } from './ui';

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

export function Loading({
  rows = 0,
  children,
}: {
  rows?: number;
  children?: ReactNode;
}): ReactElement {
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

interface Props {
  reads: Read[];
  /** How many list rows to outline, unless the children are the placeholders. */
  rows?: number;
  children?: ReactNode;
}

export function Awaiting({ reads, ...placeholders }: Props): ReactElement {
  const { t } = useTranslation();
  if (!reads.some(({ failure }) => failure)) return <Loading {...placeholders} />;
  return <EmptyState heading={t('notice.nothingHeld')} text={t('notice.nothingHeldText')} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.row },
});
