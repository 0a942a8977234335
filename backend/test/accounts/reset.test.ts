/** Password reset, through a real SMTP server. */

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { MINUTE } from '@outage/contract';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { newEmail, PASSWORD, signIn, signUp, tally, times } from '../support/accounts';
import { startTestServer, type TestServer } from '../support/server';

const BOUNCING = 'bounces@example.org';
const inbox: { to: string; message: string }[] = [];
let mailGate = Promise.resolve();
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address === BOUNCING ? new Error(`No mailbox for ${address}`) : undefined),
  async onData(stream, { envelope }, done) {
    const quoted = await text(stream);
    await mailGate;
    const message = quoted.replaceAll('=\r\n', '').replaceAll('=3D', '=');
    inbox.push({ to: envelope.rcptTo[0]!.address, message });
    done();
  },
});

let server: TestServer;
beforeAll(async () => {
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const env = { SMTP_URL, PUBLIC_URL: 'https://status.example.org' };
  server = await startTestServer({ local: false, env });
});
afterAll(async () => {
  await server.stop();
  smtp.close();
});

const request = (email: string, from?: string) =>
  server.api.post(
    '/auth/reset',
    { email },
    { from, headers: { 'x-forwarded-host': 'other.test' } },
  );
const confirm = (token: string, password = 'a new password') =>
  server.api.post('/auth/reset/confirm', { token, password });

async function mailedToken(email: string) {
  await request(email);
  await server.backend.resets.flush();
  const { message } = inbox.findLast((mail) => mail.to === email)!;
  return /https:\/\/status\.example\.org\/reset-password\?token=([\w-]+)/.exec(message)![1]!;
}

test('the link sets a new password once, and ends all sign-ins and other links', async () => {
  const user = await signUp(server.api);
  const [older, token] = [await mailedToken(user.email), await mailedToken(user.email)];
  expect(tally(await times(3, () => confirm(token)))).toEqual({ 204: 1, 400: 2 });
  expect((await confirm(older)).body.code).toBe('invalid_reset_link');
  expect((await user.call('GET', '/profile')).status).toBe(401);
  await expect(signIn(server.api, user.email, PASSWORD)).rejects.toThrow();
  await signIn(server.api, user.email, 'a new password');
});

test.each([
  [30 * MINUTE - 1, 204],
  [30 * MINUTE, 400],
])('a link %i ms old gets %i', async (age, status) => {
  server.clock.set(Date.now());
  const token = await mailedToken((await signUp(server.api)).email);
  server.clock.advance(age);
  expect((await confirm(token)).status).toBe(status);
});

test('the reply does not wait for the mail, and is the same for an unknown email', async () => {
  const [{ email }, unknown] = [await signUp(server.api), newEmail()];
  let openGate!: () => void;
  mailGate = new Promise((resolve) => (openGate = resolve));
  inbox.length = 0;
  expect(tally([await request(email), await request(unknown)])).toEqual({ 204: 2 });
  openGate();
  await server.backend.resets.flush();
  expect(inbox.map((mail) => mail.to)).toEqual([email]);
});

test('requests are limited for each email, known or not, and for each network', async () => {
  for (const email of [(await signUp(server.api)).email, newEmail()]) {
    expect(tally(await times(5, () => request(email)))).toEqual({ 204: 3, 429: 2 });
  }
  const replies = await times(22, () => request(newEmail(), '203.0.113.9'));
  expect(tally(replies)).toEqual({ 204: 20, 429: 2 });
});

test('a refused mail is logged without its address', async () => {
  await signUp(server.api, BOUNCING);
  expect((await request(BOUNCING)).status).toBe(204);
  await server.backend.resets.flush();
  expect(server.logs.join()).toContain('reset mail failed');
  expect(server.logs.join()).not.toContain('@');
});

test('with no mail set up, reset is unavailable', async ({ onTestFinished }) => {
  const plain = await startTestServer({ local: false });
  onTestFinished(() => plain.stop());
  const reply = await plain.api.post('/auth/reset', { email: newEmail() });
  expect([reply.status, reply.body.code]).toEqual([501, 'not_configured']);
});

test("local mode prints a link to the server's own address", async ({ onTestFinished }) => {
  const local = await startTestServer();
  const print = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  onTestFinished(() => local.stop().finally(() => print.mockRestore()));
  await local.api.post('/auth/reset', { email: (await signUp(local.api)).email });
  await local.backend.resets.flush();
  expect(print.mock.calls.join()).toContain(`${local.url}/reset-password?token=`);
});
