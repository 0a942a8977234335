/** What the catalog's tests share: scratch files, and searches reduced to names. */

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serviceList, websiteResults } from '@outage/contract';
import { onTestFinished } from 'vitest';
import type { Api } from '../support/api';
import type { TestStorage } from '../support/database';
import { startTestServer, type TestServer } from '../support/server';

/** Removed when the current test ends. */
export async function scratchFile(name: string, contents: string | Uint8Array) {
  const folder = await mkdtemp(join(tmpdir(), 'outage-files-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, name), contents);
  return join(folder, name);
}

/** Stops the server afterwards, since a command cannot open an embedded database that is in use. */
export async function withServer<Result>(
  storage: TestStorage,
  work: (server: TestServer) => Promise<Result>,
) {
  const server = await startTestServer({ storage });
  return work(server).finally(server.stop);
}

export async function findServices(api: Api, query: Record<string, string>) {
  return serviceList.parse((await api.get(`/services?${new URLSearchParams(query)}`)).body);
}

export async function findWebsites(api: Api, q: string) {
  const reply = await api.get(`/websites?${new URLSearchParams({ q, country: 'US' })}`);
  const results = websiteResults.parse(reply.body);
  return { ...results, domains: results.items.map(({ domain }) => domain) };
}

/** Takes up changes to the catalog, and lets cached replies expire. */
export async function catchUp({ backend, clock }: TestServer) {
  await backend.catalog.refresh();
  clock.advance(1000);
}
