/** Signed-in clients for tests. */

import { randomUUID } from 'node:crypto';
import { profile, signedIn, type Plan } from '@outage/contract';
import { expect } from 'vitest';
import type { Api, Call } from './api';
import type { TestServer } from './server';

export const PASSWORD = 'correct horse battery';

export const newEmail = () => `${randomUUID()}@example.org`;

/** One device's calls, each with its token. */
export function withToken(api: Api, token: string) {
  const call = (method: string, path: string, body?: unknown, options?: Call) =>
    api.call(method, path, { ...options, body, token });
  /** Fails unless the call succeeds, and returns the reply's body. */
  async function must(...request: Parameters<typeof call>) {
    const reply = await call(...request);
    expect(reply.status, reply.text).toBeLessThan(300);
    return reply.body;
  }
  return {
    token,
    call,
    must,
    buy: (plan: Plan, purchaseId: string = randomUUID()) =>
      must('POST', '/entitlement/verify', { receipt: `sandbox:${plan}:${purchaseId}` }),
    savedIds: async (): Promise<string[]> =>
      (await must('GET', '/saved')).items.map((item: { id: string }) => item.id),
    async watch(serviceId: string) {
      await must('PUT', `/saved/${serviceId}`);
      await must('PUT', `/alerts/${serviceId}`, { enabled: true });
    },
  };
}

export async function signUp(api: Api, email = newEmail()) {
  const reply = await api.post('/auth/signup', { email, password: PASSWORD });
  const device = withToken(api, signedIn.parse(reply.body).token);
  const { id, handle } = profile.parse(await device.must('GET', '/profile'));
  return { ...device, id, email, handle };
}

export type TestUser = Awaited<ReturnType<typeof signUp>>;

/** The same account on another device. */
export async function signIn(api: Api, email: string, password = PASSWORD) {
  const reply = await api.post('/auth/signin', { email, password });
  return withToken(api, signedIn.parse(reply.body).token);
}

/** Ids of active services that allow alerts, or that do not. */
export async function serviceIds({ db }: TestServer, count: number, alertsEligible = true) {
  const rows = await db
    .selectFrom('services')
    .select('id')
    .where((eb) => eb.and({ alertsEligible, active: true }))
    .orderBy('position')
    .limit(count)
    .execute();
  expect(rows).toHaveLength(count);
  return rows.map((row) => row.id);
}

export const times = <Result>(count: number, work: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));

/** How many replies had each status. */
export function tally(replies: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
