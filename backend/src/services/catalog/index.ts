/** Both catalogs, kept in step with the database. */

import type { Entry } from '@outage/contract';
import type { Db } from '../../db/tables';
import { Refusal } from '../../support/errors';
import { ServiceIndex } from './services/ServiceIndex';
import { createWebsites, type Websites } from './websites';

export interface Catalog {
  /** Replaced as a whole on each change, so read it anew each time. */
  readonly services: ServiceIndex;
  readonly websites: Websites;
  /** An active service or a website; anything else is refused as not found. */
  entry(id: string): Promise<Entry>;
  /** Takes up changes that any process has made. */
  refresh(): Promise<void>;
}

export async function openCatalog(db: Db): Promise<Catalog> {
  async function readRevision(): Promise<number> {
    const row = await db
      .selectFrom('installation')
      .select('servicesRevision')
      .executeTakeFirstOrThrow();
    return row.servicesRevision;
  }

  let revision = await readRevision();
  let services = await ServiceIndex.load(db);
  const websites = createWebsites(db);

  return {
    get services() {
      return services;
    },
    websites,

    async entry(id) {
      const entry = services.byId(id) ?? (await websites.byId(id));
      if (!entry) throw new Refusal('not_found', 'No service or website has this id.');
      return entry;
    },

    async refresh() {
      const latest = await readRevision();
      if (latest === revision) return;
      const loaded = await ServiceIndex.load(db);
      if (latest > revision) [revision, services] = [latest, loaded];
    },
  };
}
