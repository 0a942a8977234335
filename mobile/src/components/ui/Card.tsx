/** An outlined panel, and the divided list of rows that often fills one. */

import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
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

export function Hairline(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.hairline, { backgroundColor: colors.line }]} />;
}

export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.rows}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Hairline />}
          <View style={styles.row}>{row}</View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card, padding: SPACING.card, gap: SPACING.label },
  hairline: { height: 1 },
  rows: { padding: 0, gap: 0 },
  row: { paddingHorizontal: 14 },
});
