/** Per-service alert toggles, and the alerts that wait for a device. */

import { z } from 'zod';
import { id, listOf, timestamp } from './common';

export const alertToggle = z.object({ enabled: z.boolean() });

export const alertPref = alertToggle.extend({ serviceId: id });
export type AlertPref = z.infer<typeof alertPref>;
export const alertPrefList = listOf(alertPref);

export const alert = z.object({
  id,
  serviceId: id,
  slug: z.string(),
  name: z.string(),
  countryCode: z.string(),
  createdAt: timestamp,
});
export type Alert = z.infer<typeof alert>;
export const alertList = listOf(alert);
