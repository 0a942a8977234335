/** An outlined panel. */

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';

export function Card({ style, ...view }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.panel, borderColor: colors.line }, style]}
      {...view}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card, padding: SPACING.card, gap: SPACING.label },
});
