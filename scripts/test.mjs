/** `npm test [SUITE...]`: every check, from a fresh clone. */

import './ready.mjs';
import { join } from 'node:path';
import { findBrowser } from './browser.mjs';
import { startCluster } from './cluster.mjs';
import { EXPO, EXPO_ENV, ROOT, installed, runNode } from './shell.mjs';

const VITEST = [installed('vitest/vitest.mjs'), 'run'];
const MOBILE = join(ROOT, 'mobile');

/** @type {Record<string, () => Promise<void>>} */
const SUITES = {
  async lint() {
    await runNode([installed('prettier/bin/prettier.cjs'), '--check', '.']);
    await runNode([installed('eslint/bin/eslint.js'), '--max-warnings', '0', '.']);
  },
  async types() {
    for (const project of ['.', 'mobile', 'admin']) {
      await runNode([installed('typescript/bin/tsc'), '--project', project]);
    }
  },
  backend: () => runNode(VITEST),
  app: () => runNode([installed('jest/bin/jest.js')], { cwd: MOBILE }),
  async browser() {
    const env = { CHROMIUM_PATH: await findBrowser() };
    await runNode([installed('@playwright/test/cli.js'), 'test', '--config', 'e2e'], { env });
  },
};

/**
 * Run only by name, since they need PostgreSQL's binaries or take minutes.
 * @type {typeof SUITES}
 */
const EXTRA_SUITES = {
  async postgres() {
    const cluster = await startCluster();
    await runNode(VITEST, { env: { TEST_DATABASE_URL: cluster.url } }).finally(cluster.remove);
  },
  bundles() {
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    // The Hermes compiler has no build for Linux on Arm.
    const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    const output = ['--output-dir', join(ROOT, '.cache/phone-bundles')];
    return runNode([EXPO, 'export', ...platforms, ...flags, ...output], {
      cwd: MOBILE,
      env: EXPO_ENV,
    });
  },
  package: () => runNode(['--test', '--test-reporter', 'spec', 'scripts/package.test.mjs']),
};

const known = { ...SUITES, ...EXTRA_SUITES };
const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(SUITES)) {
  const suite = known[name];
  if (!suite) throw new Error(`The suites are ${Object.keys(known).join(', ')}.`);
  console.log(`\n== ${name}`);
  await suite();
}
