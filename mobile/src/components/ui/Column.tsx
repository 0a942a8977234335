/** Keeps the app a centred column of phone width in a wide window. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZES, useTheme } from '../../theme';

export function Column({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const wide = useWindowDimensions().width > SIZES.column;
  return (
    <View style={[styles.window, { backgroundColor: colors.page }]}>
      <View style={[styles.column, wide && styles.edged, { borderColor: colors.line }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: SIZES.column, overflow: 'hidden' },
  edged: { borderLeftWidth: 1, borderRightWidth: 1 },
});
