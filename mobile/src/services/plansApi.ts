/** The plans on offer, and the one that the account holds. */

import type { Entitlement, PlanList } from '@outage/contract';
import type { Reply } from '../domain/reads';
import { send } from './http';
import type { Resource } from './resource';

export const plansApi = {
  offers: (): Resource<PlanList> => ({ url: '/plans', steady: true }),

  entitlement: (): Resource<Entitlement> => ({ url: '/entitlement', steady: true }),

  verify: (receipt: string): Promise<Reply<Entitlement>> =>
    send({ method: 'POST', url: '/entitlement/verify', data: { receipt } }),
};
