/** Builds the services behind the back office. */

import type { Db } from '../../db/tables';
import type { Clock } from '../../support/clock';
import type { Catalog } from '../catalog';
import type { Reports } from '../reports';
import { createFalseReports, type FalseReports } from './falseReports';
import { createGuides, type Guides } from './guides';
import { createHiddenTexts, type HiddenTexts } from './hiddenTexts';
import { createServiceEditor, type ServiceEditor } from './serviceEditor';

export interface Curation {
  services: ServiceEditor;
  guides: Guides;
  hiddenTexts: HiddenTexts;
  falseReports: FalseReports;
}

interface Needs {
  db: Db;
  clock: Clock;
  catalog: Catalog;
  reports: Reports;
}

export function createCuration({ db, clock, catalog, reports }: Needs): Curation {
  return {
    services: createServiceEditor(db, catalog),
    guides: createGuides(db, catalog),
    hiddenTexts: createHiddenTexts(db),
    falseReports: createFalseReports(clock, reports),
  };
}
