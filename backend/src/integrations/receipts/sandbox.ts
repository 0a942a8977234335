/** The store of local mode. A subscription renews for ever; the plan `free` says that it has ended. */

import { DAY, PLANS, SANDBOX_RECEIPT_PREFIX } from '@outage/contract';
import type { Clock } from '../../support/clock';
import type { ReceiptVerifier } from './verifier';

const RECEIPT = new RegExp(`^${SANDBOX_RECEIPT_PREFIX}:(\\w+):(\\S{1,128})$`);
const PERIOD = 30 * DAY;

export function sandboxVerifier(clock: Clock): ReceiptVerifier {
  return {
    async verify(receipt) {
      const [, named, purchaseId] = RECEIPT.exec(receipt) ?? [];
      const plan = PLANS.find((known) => known === named);
      if (!plan || !purchaseId) return null;
      const expiresAt = new Date(clock.now() + PERIOD);
      return {
        source: 'sandbox',
        purchaseId,
        active: plan === 'free' ? null : { plan, expiresAt },
      };
    },
  };
}
