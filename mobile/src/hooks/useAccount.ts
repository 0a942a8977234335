/** Whether someone is signed in, and reads of what belongs to their account. */

import type { Entitlement, Profile } from '@outage/contract';
import type { Read } from '../domain/reads';
import { accountApi } from '../services/accountApi';
import { plansApi } from '../services/plansApi';
import type { Resource } from '../services/resource';
import { useSignIn } from '../services/signIn';
import { useRead } from './useRead';

const NOTHING: Read<never> = {
  reply: undefined,
  failure: null,
  busy: false,
  refresh: () => Promise.resolve(),
};

export function useSignedIn(): boolean {
  return useSignIn(({ token }) => token !== null);
}

/** For a guest it asks nothing and holds nothing. */
export function usePersonalRead<Body>(resource: Resource<Body>, enabled = true): Read<Body> {
  const signedIn = useSignedIn();
  const read = useRead(resource, signedIn && enabled);
  return signedIn ? read : NOTHING;
}

export function useProfile(): Read<Profile> {
  return usePersonalRead(accountApi.profile());
}

/** After a failure its reply is the last known plan. */
export function useEntitlement(): Read<Entitlement> {
  return usePersonalRead(plansApi.entitlement());
}
