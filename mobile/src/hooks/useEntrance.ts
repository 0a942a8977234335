/** Getting into an account and out of it: sign-in, sign-up, reset, sign-out and deletion. */

import type { Credentials } from '@outage/contract';
import { RequestFailure } from '../domain/reads';
import { i18n } from '../i18n';
import type { Errand } from '../navigation/routes';
import { accountApi, type Entrance } from '../services/accountApi';
import { forgetReplies } from '../services/queryClient';
import { changeToken, currentToken } from '../services/signIn';
import { toastFailure, toastSuccess } from './toasts';
import { addSave, mergeKept } from './useSaving';

export type { Entrance };

/** Where a sign-in leads, if not back. */
export type Onward = 'Plans' | 'Alerts' | undefined;

/** Signs in, merges the device's saves, then does what the guest had set out to do. */
export async function enter(
  entrance: Entrance,
  credentials: Credentials,
  { save, next }: Errand,
): Promise<Onward> {
  changeToken((await accountApi.enter(entrance, credentials)).token);
  toastSuccess(i18n.t(`account.${entrance}.done`));
  try {
    await mergeKept();
    if (save) await addSave(save);
    return next === 'Alerts' ? next : undefined;
  } catch (failure) {
    if (failure instanceof RequestFailure && failure.code === 'plan_limit') return 'Plans';
    toastFailure(failure, i18n.t('account.savesNotSent'));
    return undefined;
  }
}

/** The device signs out at once, whether or not the server can be told. */
export function signOut(): void {
  accountApi.signOut().catch(() => undefined);
  changeToken(null);
  toastSuccess(i18n.t('account.signedOut'));
}

export const { askForReset } = accountApi;

export async function resetPassword(token: string, password: string): Promise<void> {
  await accountApi.confirmReset(token, password);
  if (currentToken() !== null) signOut();
  toastSuccess(i18n.t('reset.done'));
}

export async function deleteAccount(password: string): Promise<void> {
  await accountApi.delete(password);
  changeToken(null);
  await forgetReplies((url) => url.includes('/comments'));
  toastSuccess(i18n.t('deletion.done'));
}
