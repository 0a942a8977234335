/** Assembles the catalog seed. */

import { createHash } from 'node:crypto';
import { parseDomain } from '../src/services/catalog/domain';
import type { SeedFile } from '../src/services/catalog/seedFile';
import { guidePicks, ownServices } from './ownList';

export function buildSeed(): SeedFile {
  const services = ownServices();
  const websites = services
    .flatMap((service) => service.domains.map(parseDomain))
    .flatMap((parsed) => (parsed.ok ? [parsed.domain] : []));
  const contents = { services, guide: guidePicks(), websites: [...new Set(websites)], sources: [] };
  const version = createHash('sha256').update(JSON.stringify(contents)).digest('hex').slice(0, 16);
  return { version, ...contents };
}
