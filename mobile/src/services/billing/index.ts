/** Chooses the store. A real one plugs in here. */

export type * from './Billing';
export { localBilling as billing } from './localBilling';
