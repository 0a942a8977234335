/** A card of rows with lines between them. */

import { Children, Fragment, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Hairline } from './Hairline';

/** A screenful. The rest follow in the background, so that a hundred saves do not delay a screen. */
const FIRST_ROWS = 12;

export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  const count = useDeferredValue(Math.max(rows.length, FIRST_ROWS), FIRST_ROWS);
  return (
    <Card style={styles.rows}>
      {rows.slice(0, count).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Hairline />}
          <View style={styles.row}>{row}</View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { padding: 0, gap: 0 },
  row: { paddingHorizontal: 14 },
});
