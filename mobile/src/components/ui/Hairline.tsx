/** The line between two rows. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';

export function Hairline(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.hairline, { backgroundColor: colors.line }]} />;
}

const styles = StyleSheet.create({
  hairline: { height: 1 },
});
