/** What the app needs from an app store. A receipt is whatever the server's verifier reads. */

import type { PaidPlan } from '@outage/contract/rules';

export interface Product {
  plan: PaidPlan;
  /** As the store writes it, in the user's currency. */
  price: string;
  period: 'month' | 'year';
  /** No money moves. */
  sandbox: boolean;
}

export interface Billing {
  getProducts(): Promise<Product[]>;
  /** The receipt, or null if the user backed out. */
  purchase(plan: PaidPlan): Promise<string | null>;
  /** The latest receipt, or null if the store has none. */
  restore(): Promise<string | null>;
  /** A new receipt, if the store reports a change on the way back. */
  openManage(): Promise<string | null>;
}
