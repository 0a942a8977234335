/** The one way in which a curator's services reach the database. */

import { serviceFields, type ServiceFields } from '@outage/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { exclusively } from '../../../db/locks';
import type { Db } from '../../../db/tables';
import { chunksOf } from '../../../support/chunks';
import { Refusal } from '../../../support/errors';
import { parseDomain } from '../domain';
import { serviceId } from '../ids';
import { addWebsites, officialWebsite } from '../websites/addWebsites';

const CHUNK = 1000;

const host = z.string().transform((text, context) => {
  const parsed = parseDomain(text);
  if (parsed.ok) return parsed.host;
  context.addIssue(`is ${parsed.cause}`);
  return z.NEVER;
});

/** The contract's rules, with each domain reduced to its host. */
export const validService = serviceFields.extend({
  domains: serviceFields.shape.domains
    .pipe(z.array(host))
    .transform((hosts) => [...new Set(hosts)]),
});

function validated(fields: ServiceFields): ServiceFields {
  const { data, error } = validService.safeParse(fields);
  if (!error) return data;
  const faults = error.issues.map(({ path, message }) => `${path.join('/')}: ${message}`);
  throw new Refusal('invalid_request', faults.join('; '));
}

/**
 * Inserts or updates by slug, all or nothing; the slugs must be distinct. No seed changes these
 * services afterwards. Every process shows them after its next `Catalog.refresh`.
 */
export async function saveServices(db: Db, services: ServiceFields[]): Promise<void> {
  const rows = services
    .map(validated)
    .map((fields) => ({ ...fields, id: serviceId(fields.slug), curated: true }));
  const domains = rows
    .flatMap((row) => row.domains.map(parseDomain))
    .flatMap((parsed) => (parsed.ok ? parsed.domain : []));

  await exclusively(db, 'catalog', async (trx) => {
    const columns = [...serviceFields.keyof().options, 'curated'] as const;
    for (const chunk of chunksOf(rows, CHUNK)) {
      await trx
        .insertInto('services')
        .values(chunk)
        .onConflict((conflict) =>
          conflict
            .column('id')
            .doUpdateSet((eb) =>
              Object.fromEntries(columns.map((column) => [column, eb.ref(`excluded.${column}`)])),
            ),
        )
        .execute();
    }
    const { rows: missing } = await sql<{ domain: string }>`
      select unnest(${domains}::text[]) collate "C" as domain
      except select domain from websites where official and domain = any(${domains})`.execute(trx);
    await addWebsites(
      trx,
      missing.map(({ domain }) => officialWebsite(domain)),
    );
    await trx
      .updateTable('installation')
      .set((eb) => ({
        servicesRevision: eb('servicesRevision', '+', 1),
        websitesRevision: eb('websitesRevision', '+', Number(missing.length > 0)),
      }))
      .execute();
  });
}
