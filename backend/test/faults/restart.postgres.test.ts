import { expect, onTestFinished, test, vi } from 'vitest';
import { startCluster } from '../../../scripts/cluster.mjs';
import { startTestServer } from '../support/server';
import { PATIENCE, expectNothingLost, startStorm } from '../support/storm';

test('PostgreSQL stopped under load means 5xx, never Normal, and then recovery', async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.remove);
  const server = await startTestServer({ env: { DATABASE_URL: cluster.url } });
  onTestFinished(server.stop);
  const target = await server.api.idOf('whatsapp');
  const storm = startStorm(server.api, target);

  await storm.goesOnFor(200);
  await cluster.crash();
  await vi.waitFor(() => expect(storm.failures.length).toBeGreaterThan(20), PATIENCE);
  expect((await server.api.get('/health')).status).toBe(503);
  expect(
    (await server.api.get(`/targets/${target}/status?country=FR`)).status,
  ).toBeGreaterThanOrEqual(500);

  await cluster.start();
  await storm.goesOnFor(200);
  await storm.end();
  expect(storm.failures.filter((status) => status < 500)).toEqual([]);
  expect((await server.api.get('/health')).status).toBe(200);
  await expectNothingLost(server.db, storm.acknowledged);
});
