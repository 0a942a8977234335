/** What each plan allows. */

import type { Plan, PlanLimits } from '@outage/contract';

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { maxSaved: 5, maxAlerts: 1, adFree: false },
  pro: { maxSaved: 25, maxAlerts: 10, adFree: true },
  max: { maxSaved: 100, maxAlerts: 50, adFree: true },
};
