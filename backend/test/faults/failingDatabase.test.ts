import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { exclusively } from '../../src/db/locks';
import { sharedServer, startAfresh } from '../support/sharedServer';

const server = sharedServer();
const run = (statement: string) => sql.raw(statement).execute(server.db);

test('a commit that fails is a 500, uses up no throttle, and logs no note', async () => {
  const target = await server.api.idOf('steam');
  const fields = { deviceHash: randomUUID(), note: 'private words' };
  await run(`
    create function fail() returns trigger language plpgsql as $$ begin raise 'disk full'; end $$;
    create constraint trigger at_commit after insert on reports initially deferred
      for each row execute function fail()`);
  expect(await server.api.report(target, fields)).toMatchObject({
    status: 500,
    body: { code: 'internal' },
  });
  expect((await server.api.status(target)).problems.login).toBe(0);
  expect(server.logs.join()).toContain('disk full');
  expect(server.logs.join()).not.toContain('private words');

  await run('drop function fail cascade');
  expect((await server.api.report(target, fields)).status).toBe(201);
});

test.each(['report_bars', 'status_snapshots'])(
  'a failed read of %s is a 500, never Normal',
  async (table) => {
    await startAfresh(server);
    const target = await server.api.idOf('netflix');
    const read = () => server.api.get(`/targets/${target}/status?country=DE`);
    await run(`alter table ${table} rename to away`);
    expect((await read()).status).toBe(500);
    expect((await server.api.report(target)).status).toBe(500);
    await run(`alter table away rename to ${table}`);
    expect((await read()).body).toMatchObject({ state: 'normal', problems: { login: 0 } });
  },
);

test.each(['report_counts', 'status_snapshots'])(
  'a sweep that cannot read %s fails, and vouches for nothing',
  async (table) => {
    const noon = await startAfresh(server);
    server.clock.advance(1000);
    await run(`alter table ${table} rename to away`);
    await expect(server.backend.statuses.sweep()).rejects.toThrow(table);
    await run(`alter table away rename to ${table}`);
    expect(Date.parse((await server.api.get('/health')).body.lastSweepAt)).toBe(noon);
  },
);

test.each(['network_reports', 'reports', 'report_counts', 'report_bars', 'status_snapshots'])(
  'a failed write to %s takes the rest of its batch with it',
  async (table) => {
    await startAfresh(server);
    const target = await server.api.idOf('spotify');
    const fields = { deviceHash: randomUUID() };
    const report = () => server.api.report(target, fields, { from: '203.0.113.7' });
    await run(`alter table ${table} add constraint never check (false) not valid`);
    expect((await report()).status).toBe(500);
    expect(server.logs.at(-1)).toContain('violates check constraint');
    await run(`alter table ${table} drop constraint never`);
    expect((await report()).body.status).toMatchObject({ reportCount: 1, problems: { login: 1 } });
  },
);

test('past its bounded queue, the server sheds reports with 503 while the database is stuck', async () => {
  await startAfresh(server);
  const entry = await server.backend.catalog.entry(await server.api.idOf('whatsapp'));
  const sender = { userId: null, network: null, idempotencyKey: null };
  const file = () =>
    server.backend.reports.file(
      entry,
      { deviceHash: randomUUID(), countryCode: 'DE', problemType: 'other' },
      sender,
    );

  const queued = await exclusively(server.db, 'reports', async () => {
    const inHand = file();
    await new Promise(setImmediate);
    const waiting = Array.from({ length: 4000 }, file);
    const { status, headers, body } = await server.api.report(entry.id);
    expect([status, headers.get('retry-after'), body.code]).toEqual([503, '1', 'unavailable']);
    return [inHand, ...waiting];
  });
  await Promise.all(queued);
  expect((await server.api.report(entry.id)).body.status.reportCount).toBe(4002);
});
