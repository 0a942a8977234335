/** The two ways in which a list is cut into pages. */

import type { List } from '@outage/contract';

const OFFSET_PAGE = 30;
const DATED_PAGE = 20;

/** Of a list that is held whole. The cursor is a position in it. */
export function pageOf<Item>(all: readonly Item[], cursor?: string): List<Item> {
  const start = Number(cursor ?? 0);
  const end = start + OFFSET_PAGE;
  return { items: all.slice(start, end), nextCursor: end < all.length ? String(end) : undefined };
}

/** Of rows that are read in the order of their ids. The cursor is the page's last id. */
export async function readDatedPage<Row extends { id: string; createdAt: Date }>(
  read: (limit: number) => Promise<Row[]>,
): Promise<List<Omit<Row, 'createdAt'> & { createdAt: string }>> {
  const rows = await read(DATED_PAGE + 1);
  const items = rows
    .slice(0, DATED_PAGE)
    .map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return { items, nextCursor: rows.length > DATED_PAGE ? items.at(-1)?.id : undefined };
}
