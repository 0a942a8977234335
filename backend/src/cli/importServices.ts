/** `import-services`: adds and changes services from a curator's spreadsheet. */

import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import type { Command } from 'commander';
import { importServices } from '../services/catalog/imports/importServices';
import { readSheet } from '../services/catalog/imports/readSheet';
import { decodeUtf8, requireFile } from '../services/catalog/imports/importedFile';
import { OperatorError } from '../support/errors';
import { withDatabase } from './context';

async function importFile(path: string): Promise<void> {
  await requireFile(path);
  const sheet = readSheet(await text(decodeUtf8(createReadStream(path), path)));
  if (sheet.ignoredHeadings.length > 0) {
    console.error(`Ignoring unknown columns: ${sheet.ignoredHeadings.join(', ')}`);
  }
  await withDatabase(async (db) => {
    const services = await importServices(db, sheet);
    const counts = ['added', 'updated', 'unchanged'].map(
      (outcome) => `${services.filter((service) => service.outcome === outcome).length} ${outcome}`,
    );
    console.log(counts.join(', '));
  });
}

export function addImportServices(program: Command): void {
  program
    .command('import-services')
    .description('add or change services from a spreadsheet; a faulty one changes nothing')
    .argument('<FILE>', 'UTF-8 CSV with the columns "name" and "category", or "slug"')
    .action((path: string) =>
      importFile(path).catch((error: Error) => {
        if (!(error instanceof OperatorError)) throw error;
        throw new OperatorError(`Nothing was imported from ${path}:\n${error.message}`);
      }),
    );
}
