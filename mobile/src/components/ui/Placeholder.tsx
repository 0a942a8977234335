/** A still outline in the shape of something that is loading. */

import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { RADII, useTheme } from '../../theme';

interface Props {
  width?: DimensionValue;
  height: number;
}

export function Placeholder({ width = '100%', height }: Props): ReactElement {
  const { colors } = useTheme();
  const borderRadius = height > 30 ? RADII.card : RADII.tag;
  return (
    <View style={[styles.shape, { width, height, borderRadius, borderColor: colors.strongLine }]} />
  );
}

const styles = StyleSheet.create({
  shape: { borderWidth: 1 },
});
