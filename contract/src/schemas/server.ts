/** What a server says about itself. */

import { z } from 'zod';
import { timestamp } from './common';

const catalogCounts = { services: z.int(), websites: z.int() };

export const health = z.object({ lastSweepAt: timestamp, ...catalogCounts });
export type Health = z.infer<typeof health>;

export const catalogSource = z.object({ name: z.string(), licence: z.string(), use: z.string() });
export type CatalogSource = z.infer<typeof catalogSource>;

export const about = z.object({
  version: z.string(),
  contact: z.string().nullable().describe("The operator's email address"),
  ...catalogCounts,
  sources: z.array(catalogSource),
});
export type About = z.infer<typeof about>;
