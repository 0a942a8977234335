/** Lays its children out in a column or a row, with a gap between them. */

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  row?: boolean;
  /** A row whose two ends sit apart, and which wraps when they would collide. */
  spread?: boolean;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Stack({ gap = 8, row, spread, fill, style, ...view }: Props): ReactElement {
  return (
    <View
      style={[
        spread ? [styles.row, styles.spread, { columnGap: gap }] : { gap },
        row && styles.row,
        fill && styles.fill,
        style,
      ]}
      {...view}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 4 },
  fill: { flex: 1 },
});
