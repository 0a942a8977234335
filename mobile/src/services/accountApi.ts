/** Signing in and out, password reset, the profile and deletion. */

import type { Credentials, Profile, ProfileChange, SignedIn } from '@outage/contract';
import type { Reply } from '../domain/reads';
import { send, write } from './http';
import type { Resource } from './resource';

export type Entrance = 'signin' | 'signup';

export const accountApi = {
  enter: (entrance: Entrance, credentials: Credentials): Promise<SignedIn> =>
    write('POST', `/auth/${entrance}`, credentials),

  signOut: (): Promise<void> => write('POST', '/auth/signout'),

  askForReset: (email: string): Promise<void> => write('POST', '/auth/reset', { email }),

  confirmReset: (token: string, password: string): Promise<void> =>
    write('POST', '/auth/reset/confirm', { token, password }),

  profile: (): Resource<Profile> => ({ url: '/profile', steady: true }),

  changeProfile: (data: ProfileChange): Promise<Reply<Profile>> =>
    send({ method: 'PATCH', url: '/profile', data }),

  delete: (password: string): Promise<void> => write('DELETE', '/account', { password }),
};
