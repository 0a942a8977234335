/** The foot of a form in a sheet: Cancel, and the button that sends it. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Stack } from './ui';

interface Props {
  label: string;
  busy: boolean;
  onSubmit: () => void;
  onCancel: () => void;
}

export function SheetActions({ label, busy, onSubmit, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack row gap={10} style={styles.wrapping}>
      <Button kind="outlined" label={t('common.cancel')} onPress={onCancel} style={styles.action} />
      <Button label={label} busy={busy} onPress={onSubmit} style={styles.action} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '45%' },
});
