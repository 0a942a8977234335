/** Deleting an account leaves its reports, and no trace of whose they were. */

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { keyedHash } from '../../src/support/keyedHash';
import { PASSWORD, serviceIds, signUp, tally, times } from '../support/accounts';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let ids: string[];
beforeAll(async () => {
  const mailer = { send: async () => undefined };
  server = await startTestServer({ integrations: { mailer } });
  ids = await serviceIds(server, 5);
});
afterAll(() => server.stop());

/** The tables in which any column of any row holds one of these texts. */
async function tablesWith(traces: string[]) {
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public' order by 1`.execute(
    server.db,
  );
  const patterns = traces.map((trace) => `%${trace}%`);
  const found: string[] = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      select 1 from ${sql.table(name)} t where t::text like any(${patterns}::text[]) limit 1`.execute(
      server.db,
    );
    if (rows.length > 0) found.push(name);
  }
  return found.sort();
}

test('no table names a deleted account, its sign-in fails and its comments are gone', async () => {
  const { api, db } = server;
  const [user, other, targetId] = [await signUp(api), await signUp(api), ids[0]!];
  const comments = `/targets/${targetId}/comments`;
  const [deviceHash, key] = ['the-device-of-the-deleted', 'the-draft-of-the-deleted'];
  await user.must('PATCH', '/profile', {
    countryCode: 'DE',
    masterAlerts: true,
    pushToken: 'its-push',
  });
  await user.buy('pro', 'its-purchase');
  await user.watch(targetId);
  const own = await user.must('POST', comments, { body: 'Its own words' });
  const theirs = await other.must('POST', comments, { body: 'Still here' });
  await user.must('POST', `/comments/${theirs.id}/flag`);
  await other.must('POST', `/comments/${own.id}/flag`);
  await user.must('PUT', `/blocks/${other.handle}`);
  await other.must('PUT', `/blocks/${user.handle}`);
  await api.report(
    targetId,
    { deviceHash },
    { token: user.token, headers: { 'idempotency-key': key } },
  );
  await api.reportMany(targetId, 19);
  await server.backend.alerts.dispatch();
  await api.post('/auth/reset', { email: user.email });
  await server.backend.resets.flush();

  const { secret } = await db.selectFrom('installation').select('secret').executeTakeFirstOrThrow();
  const traces = [
    ...[user.id, user.email, user.handle, own.id, own.body, key, 'its-push', 'its-purchase'],
    ...[user.email, deviceHash].map(keyedHash(secret)),
  ];
  expect((await tablesWith(traces)).join(' ')).toBe(
    'alert_outbox alert_pauses attempts blocks comments entitlements flags purchases reports ' +
      'reset_links saved_items sign_ins users',
  );

  expect((await user.call('DELETE', '/account', { password: PASSWORD })).status).toBe(204);
  expect(await tablesWith(traces)).toEqual([]);
  expect((await api.get(comments)).body.items).toEqual([theirs]);
  expect((await api.get(`/targets/${targetId}/reports?country=DE`)).body.items).toHaveLength(20);
  const signIn = await api.post('/auth/signin', { email: user.email, password: PASSWORD });
  expect(signIn.body.code).toBe('wrong_credentials');
  expect(await (await signUp(api, user.email)).savedIds()).toEqual([]);
});

test('a wrong password deletes nothing, keeps the sign-in, and can be tried five times', async () => {
  const user = await signUp(server.api);
  const replies = await times(7, () => user.call('DELETE', '/account', { password: 'wrong' }));
  expect(tally(replies)).toEqual({ 403: 5, 429: 2 });
  expect((await user.call('GET', '/profile')).status).toBe(200);
});

test('writes that race a deletion succeed or are signed out, and leave nothing', async () => {
  const user = await signUp(server.api);
  const deletion = user.call('DELETE', '/account', { password: PASSWORD });
  const lastStatuses = await times(ids.length, async (index) => {
    for (let round = 0; round < 5000; round++) {
      const { status } = await user.call(round % 2 ? 'DELETE' : 'PUT', `/saved/${ids[index]}`);
      if (status !== 204) return { status };
    }
    return { status: 204 };
  });
  expect((await deletion).status).toBe(204);
  expect(tally(lastStatuses)).toEqual({ 401: ids.length });
  expect(await tablesWith([user.id])).toEqual([]);
});
