/** Plans, their limits, and the one that an account holds. */

import { z } from 'zod';
import { PLANS } from '../rules';
import { plainText, timestamp } from './common';

export const planLimits = z.object({ maxSaved: z.int(), maxAlerts: z.int(), adFree: z.boolean() });
export type PlanLimits = z.infer<typeof planLimits>;

const planOffer = z.object({ plan: z.enum(PLANS), limits: planLimits });

export const planList = z.object({
  items: z.array(planOffer),
  purchasable: z.boolean().describe('False where the server cannot verify receipts'),
});
export type PlanList = z.infer<typeof planList>;

export const entitlement = planOffer.extend({
  source: z.enum(['apple', 'google', 'sandbox', 'none']),
  expiresAt: timestamp.nullable(),
});
export type Entitlement = z.infer<typeof entitlement>;

export const purchase = z.object({ receipt: plainText.min(1).max(8192) });
