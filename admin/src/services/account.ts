/** Signing in and out, and setting a password from a one-time link. */

import type { Credentials, Profile, SignedIn } from '@outage/contract';
import { SIGNED_OUT, useCredentials } from '../stores/credentials';
import { send } from './http';
import { queryClient } from './queryClient';

/** Even if the server cannot be told, this browser forgets the token. */
const endSignIn = (token?: string): Promise<void> =>
  send({ method: 'POST', url: '/auth/signout' }, token).catch(() => undefined);

export async function signIn(data: Credentials): Promise<void> {
  const { token } = await send<SignedIn>({ method: 'POST', url: '/auth/signin', data });
  const { curator, email } = await send<Profile>({ url: '/profile' }, token);
  if (!curator) {
    await endSignIn(token);
    throw new Error("This is not a curator's account. Ask the operator to run add-curator for it.");
  }
  useCredentials.setState({ token, email });
}

export async function signOut(): Promise<void> {
  await endSignIn();
  useCredentials.setState(SIGNED_OUT);
  queryClient.clear();
}

export async function setPassword(token: string, password: string): Promise<void> {
  await send({ method: 'POST', url: '/auth/reset/confirm', data: { token, password } });
  useCredentials.setState(SIGNED_OUT);
}
