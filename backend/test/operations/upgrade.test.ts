import { hash } from 'node:crypto';
import { join } from 'node:path';
import { DAY, MINUTE } from '@outage/contract';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS } from '../../migrations';
import { connect } from '../../src/db/connect';
import { exclusively } from '../../src/db/locks';
import { applyMigrations } from '../../src/db/migrate';
import { serviceId } from '../../src/services/catalog/ids';
import { readSettings } from '../../src/settings';
import type { TestStorage } from '../support/database';
import { runCli } from '../support/process';
import { TestClock, startTestServer } from '../support/server';
import { storageForTest } from '../support/sharedServer';

/** Release 0.1.0's migrations, with the digests of their text. */
const FIRST_RELEASE = {
  '001-server': 'c740c02466692e804ccc59fd5d22f20a52c8bcbb',
  '002-catalog': '2ab0f00736515acdccd3c21972e7039a5dd88d61',
  '003-reports': '3daa9c81d30c6e537e47c4eb53088954f083c093',
  '004-accounts': 'd96b2ad2d97238d8ac9eb1acbd54557eedbcf3e6',
};
const NOON = Date.parse('2027-01-06T12:00:00Z');
const target = serviceId('whatsapp');

/** Each of the last 8 days has 3 reports at 11:44, then 2 at 11:50 and 2 at 11:59. */
async function firstReleaseStorage() {
  const storage = await storageForTest({ empty: true });
  const db = await connect(readSettings(storage.env), pino());
  await exclusively(db, 'schema', (trx) => applyMigrations(trx, Object.keys(FIRST_RELEASE)));
  await sql`
    insert into report_counts (target_id, country_code, minute, total, counted, login, app_crash,
      website, connection, payments, other)
    select ${target}, 'DE', ${NOON / MINUTE} - day * ${DAY / MINUTE} - ago, total, total - 1,
      login, 0, 0, 0, total - login, 0
    from generate_series(0, 7) day,
      (values (16, 3, 3), (10, 2, 0), (1, 2, 1)) made (ago, total, login)`.execute(db);
  await db.destroy();
  return storage;
}

async function expectWhole(storage: TestStorage) {
  const clock = new TestClock();
  clock.set(NOON);
  const { api, stop } = await startTestServer({ storage, clock });
  onTestFinished(stop);
  const [filed] = await api.reportMany(target, 1);
  const { chart, ...figures } = filed!.status;
  expect(figures).toMatchObject({
    reportCount: 3,
    baseline: 2,
    problems: { login: 5, payments: 3 },
  });
  expect(chart.counts.slice(-4)).toEqual([0, 3, 4, 1]);
  expect(chart.usual.slice(-4)).toEqual([0, 3, 4, 0]);
}

test('no released migration has been edited', () => {
  const digests = Object.entries(MIGRATIONS).map(([name, text]) => [name, hash('sha1', text)]);
  expect(Object.fromEntries(digests)).toMatchObject(FIRST_RELEASE);
});

test("the first release's database opens with its chart, baseline and problems", async () => {
  await expectWhole(await firstReleaseStorage());
});

test("so does the first release's backup", async () => {
  const [source, storage] = [await firstReleaseStorage(), await storageForTest({ empty: true })];
  const file = join(source.env.DATA_DIR, 'backup.gz');
  expect((await runCli(['backup', file], source.env)).code).toBe(0);
  expect((await runCli(['restore', file], storage.env)).code).toBe(0);
  await expectWhole(storage);
});
