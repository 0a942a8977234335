/** Applies a curator's spreadsheet: all of it, or none if any row is at fault. */

import type { Db } from '../../../db/tables';
import { checkpoint, vacuum } from '../../../db/upkeep';
import { OperatorError } from '../../../support/errors';
import { planImport, type PlannedService } from './planImport';
import type { Sheet } from './readSheet';
import { saveServices } from '../services/saveServices';
import { FIELDS } from './sheetColumns';

const FAULTS_SHOWN = 20;

export async function importServices(db: Db, { rows }: Sheet): Promise<PlannedService[]> {
  const existing = await db.selectFrom('services').select(FIELDS).orderBy('slug').execute();
  const { services, faults } = planImport(rows, existing);
  if (faults.length > 0) {
    const more = faults.length > FAULTS_SHOWN ? [`and ${faults.length - FAULTS_SHOWN} more`] : [];
    throw new OperatorError([...faults.slice(0, FAULTS_SHOWN), ...more].join('\n'));
  }
  await saveServices(
    db,
    services.map(({ fields }) => fields),
  );
  await vacuum(db);
  await checkpoint(db);
  return services;
}
