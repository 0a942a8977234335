import { COUNTRY_CODES } from '@outage/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { sharedServer } from '../support/sharedServer';

const server = sharedServer();
const COUNTRIES = COUNTRY_CODES.slice(0, 50);
const TARGETS = 100;

async function rowsRead() {
  await sql`select pg_stat_force_next_flush()`.execute(server.db);
  const { rows } = await sql<{ count: number }>`
    select sum(seq_tup_read + idx_tup_fetch)::int as count from pg_stat_user_tables
    where relname in ('status_snapshots', 'report_counts')`.execute(server.db);
  return rows[0]!.count;
}

test("statistics from one target's outage do not make a later sweep reread whole tables", async () => {
  const { api, backend, db } = server;
  const target = await api.idOf('whatsapp');
  await Promise.all(COUNTRIES.map((countryCode) => api.report(target, { countryCode })));
  await sql`analyze`.execute(db);
  await sql`
    insert into report_counts (target_id, country_code, minute, total, counted)
    select id, code, (select max(minute) from report_counts), 1, 1
    from (select id from services where id <> ${target} limit ${TARGETS}) some_services,
      unnest(${COUNTRIES}::text[]) code`.execute(db);
  await backend.statuses.sweep();

  const before = await rowsRead();
  await backend.statuses.sweep();
  const perPair = ((await rowsRead()) - before) / (TARGETS * COUNTRIES.length);
  expect(perPair).toBeGreaterThan(1);
  expect(perPair).toBeLessThan(20);
});
