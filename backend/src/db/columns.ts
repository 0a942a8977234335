/** Many rows reach the database as one array for each column, which `unnest` turns back into rows. */

export function columnsOf<Row>(
  rows: readonly Row[],
): <Name extends keyof Row>(name: Name) => Row[Name][] {
  return (name) => rows.map((row) => row[name]);
}
