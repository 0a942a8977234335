import { execFileSync } from 'node:child_process';
import { chmod, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Worker } from 'node:worker_threads';
import { MINUTE } from '@outage/contract';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../src/db/connect';
import { readSettings } from '../../src/settings';
import { runCli, spawnServer } from '../support/process';
import { startTestServer } from '../support/server';
import { storageForTest } from '../support/sharedServer';
import { PATIENCE, expectNothingLost, startStorm } from '../support/storm';

test('a dead worker means 5xx and then recovery, with nothing lost', async () => {
  const workers: Worker[] = [];
  process.on('worker', (worker) => workers.push(worker));
  const server = await startTestServer();
  onTestFinished(server.stop);
  const storm = startStorm(server.api, await server.api.idOf('whatsapp'));
  for (let death = 0; death < 3; death++) {
    await storm.goesOnFor(100);
    await workers.at(-1)!.terminate();
  }
  await storm.goesOnFor(100);
  await storm.end();
  expect(storm.failures.filter((status) => status < 500)).toEqual([]);
  expect(server.logs.join()).toContain('database lost');
  await expectNothingLost(server.db, storm.acknowledged);
});

// A limit on file size, which only Linux can put on a running process, stands in for a full disk.
test.runIf(process.platform === 'linux')('a full disk means 5xx, and then recovery', async () => {
  const storage = await storageForTest();
  const server = await spawnServer(storage.env);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  const limitFiles = (bytes: string) =>
    execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
  const storm = startStorm(server.api, await server.api.idOf('whatsapp'));
  await storm.goesOnFor(100);
  limitFiles('4096');
  await expect.poll(() => storm.failures.length, PATIENCE).toBeGreaterThan(100);
  expect((await server.api.get('/health')).status).toBe(503);
  limitFiles('unlimited');
  await storm.goesOnFor(100);
  await storm.end();
  await server.stop();

  expect(storm.failures.filter((status) => status < 500)).toEqual([]);
  const reopened = await startTestServer({ storage });
  onTestFinished(reopened.stop);
  await expectNothingLost(reopened.db, storm.acknowledged);
});

test('a report is flushed to the disk before it is acknowledged', async () => {
  const { env } = await storageForTest();
  const [spy, trace] = [join(env.DATA_DIR, 'spy.cjs'), join(env.DATA_DIR, 'trace')];
  await writeFile(
    spy,
    `const fs = require('fs'), { fsyncSync } = fs;
    fs.fsyncSync = (fd) => { fsyncSync(fd); fs.appendFileSync(${JSON.stringify(trace)}, fs.fstatSync(fd).size + '\\n'); };
    require('module').syncBuiltinESMExports();`,
  );
  const server = await spawnServer({ ...env, NODE_OPTIONS: `--require ${JSON.stringify(spy)}` });
  onTestFinished(async () => void (await server.stop()));
  const target = await server.api.idOf('whatsapp');
  await writeFile(trace, '');
  for (let report = 0; report < 10; report++) await server.api.reportMany(target, 1);
  const logFlushes = (await readFile(trace, 'utf8'))
    .split('\n')
    .filter((size) => size === `${16 * 2 ** 20}`);
  expect(logFlushes.length).toBeGreaterThanOrEqual(10);
});

test('a first start makes a private folder, which no second process can open', async () => {
  const DATA_DIR = join((await storageForTest({ empty: true })).env.DATA_DIR, 'new/folder');
  const server = await spawnServer({ DATA_DIR });
  onTestFinished(async () => void (await server.stop()));
  expect((await stat(DATA_DIR)).mode & 0o777).toBe(0o700);
  expect((await server.api.get('/home?country=DE')).body.trending).toEqual([]);

  const { code, stderr } = await runCli(['serve'], { DATA_DIR, PORT: '0' });
  expect(code).toBe(1);
  expect(stderr).toMatch(/in use by a running server.*Nothing was changed/);
});

test('a folder that holds other files keeps its mode, and only the database is closed', async () => {
  const { env } = await storageForTest({ empty: true });
  await writeFile(join(env.DATA_DIR, 'notes.txt'), '');
  await chmod(env.DATA_DIR, 0o755);
  await (await connect(readSettings(env), pino())).destroy();
  const modeOf = async (name: string) => (await stat(join(env.DATA_DIR, name))).mode & 0o777;
  expect([await modeOf('.'), await modeOf('database')]).toEqual([0o755, 0o700]);
});

test('the jobs checkpoint, vacuum and analyse, which the engine never does by itself', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const progress = async () => {
    const { rows } = await sql<{ redo: string; analysed: number }>`
      select redo_lsn as redo, reltuples as analysed
      from pg_control_checkpoint(), pg_class where relname = 'reports'`.execute(server.db);
    return rows[0]!;
  };
  await server.scheduler.runDue();
  const before = await progress();
  await server.api.reportMany(await server.api.idOf('whatsapp'), 100);
  server.clock.advance(5 * MINUTE);
  await server.scheduler.runDue();
  const after = await progress();
  expect(after.redo).not.toBe(before.redo);
  expect(after.analysed).toBe(100);
});
