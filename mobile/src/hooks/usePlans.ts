/** The plans, the store's prices, and Buy, Restore and Manage. */

import type { PlanList } from '@outage/contract';
import type { PaidPlan } from '@outage/contract/rules';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { RequestFailure, type Read } from '../domain/reads';
import { i18n } from '../i18n';
import { billing, type Product } from '../services/billing';
import { requireNetwork } from '../services/http';
import { plansApi } from '../services/plansApi';
import { putReply, stopReading } from '../services/queryClient';
import { toastFailure, toastProblem, toastSuccess } from './toasts';
import { useRead } from './useRead';
import type { Write } from './useWrite';

export type { Product };

/** A plan to buy, or what else to do at the store. */
export type StoreVisit = PaidPlan | 'restore' | 'manage';

export function useOffers(): Read<PlanList> {
  return useRead(plansApi.offers());
}

export function useProducts(): UseQueryResult<Product[]> {
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
}

function receiptFrom(visit: StoreVisit): Promise<string | null> {
  if (visit === 'restore') return billing.restore();
  return visit === 'manage' ? billing.openManage() : billing.purchase(visit);
}

async function redeem(receipt: string): Promise<void> {
  const reply = await plansApi.verify(receipt);
  stopReading(plansApi.entitlement());
  putReply(plansApi.entitlement(), reply);
  toastSuccess(i18n.t('plans.now', { plan: i18n.t(`plans.names.${reply.body.plan}`) }));
}

export function useStoreVisit(): Write<StoreVisit> {
  return useMutation({
    async mutationFn(visit) {
      requireNetwork();
      const receipt = await receiptFrom(visit);
      if (receipt === null) {
        if (visit === 'restore') toastProblem(i18n.t('plans.nothingToRestore'));
        return;
      }
      // By now the store has done its part, so a failure must say how to finish.
      await redeem(receipt).catch((failure: RequestFailure) =>
        toastFailure(failure, failure.kind === 'refused' ? '' : i18n.t('plans.useRestore')),
      );
    },
    onError(failure) {
      if (failure instanceof RequestFailure) toastFailure(failure);
      else toastProblem(i18n.t('plans.storeFailed'));
    },
  });
}
