/** Reads many rows as short statements, between which the database and the event loop serve others. */

const PAGE_SIZE = 2000;

/** `readPage` returns at most `size` rows that follow `last`. */
export async function readInPages<Row>(
  readPage: (size: number, last?: Row) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const page = await readPage(PAGE_SIZE, rows.at(-1));
    rows.push(...page);
    if (page.length < PAGE_SIZE) return rows;
  }
}
