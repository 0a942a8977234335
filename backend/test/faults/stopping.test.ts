import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { spawnServer } from '../support/process';
import { startTestServer } from '../support/server';
import { storageForTest } from '../support/sharedServer';
import { expectNothingLost, startStorm } from '../support/storm';

async function stormUntil(signal: NodeJS.Signals, rounds: number) {
  const storage = await storageForTest();
  const acknowledged = [];
  const exits = [];
  for (let round = 0; round < rounds; round++) {
    const server = await spawnServer(storage.env);
    const storm = startStorm(server.api, await server.api.idOf('whatsapp'));
    await storm
      .goesOnFor(40 + 7 * round)
      .finally(async () => exits.push(await server.stop(signal)));
    await storm.end();
    expect(storm.failures).toEqual([]);
    acknowledged.push(...storm.acknowledged);
  }
  const reopened = await startTestServer({ storage });
  onTestFinished(reopened.stop);
  return { stored: await expectNothingLost(reopened.db, acknowledged), acknowledged, exits };
}

test(
  'kill -9 during a storm, 20 times, loses no acknowledged report',
  { timeout: 600_000 },
  async () => {
    const { exits } = await stormUntil('SIGKILL', 20);
    expect(exits).toHaveLength(20);
  },
);

test('SIGTERM answers the writes in hand, and logs only JSON', async () => {
  const { stored, acknowledged, exits } = await stormUntil('SIGTERM', 1);
  expect(stored).toBe(acknowledged.length);
  expect(exits[0].code).toBe(0);
  const lines = exits[0].stderr.trim().split('\n');
  expect(lines.map((line: string) => JSON.parse(line).msg)).toEqual(['listening', 'stopping']);
});

test('stopping does not wait for a connection that a browser opened and never used', async () => {
  const server = await startTestServer();
  const unused = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  await once(unused, 'connect');
  await server.api.get('/health');
  // With the deadline's clock frozen, only noticing that the connection is unused can end it.
  const frozen = vi.spyOn(performance, 'now').mockReturnValue(performance.now());
  onTestFinished(() => frozen.mockRestore());
  await Promise.all([server.stop(), once(unused, 'close')]);
  expect(unused.bytesRead).toBe(0);
});
