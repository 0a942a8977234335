/** Signing in, the profile and account deletion. */

import { z } from 'zod';
import { APPEARANCES, PASSWORD_LIMIT, PASSWORD_MINIMUM } from '../rules';
import { countryCode, id, plainText } from './common';

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('must be an email address'));

const PASSWORD_RULE = `must be ${PASSWORD_MINIMUM} to ${PASSWORD_LIMIT} characters`;
const typedPassword = plainText.max(PASSWORD_LIMIT, PASSWORD_RULE);
const newPassword = typedPassword.min(PASSWORD_MINIMUM, PASSWORD_RULE);

export const signUp = z.object({ email, password: newPassword });
export const signIn = z.object({ email, password: typedPassword });
export type Credentials = z.infer<typeof signIn>;

export const signedIn = z.object({ token: z.string() });
export type SignedIn = z.infer<typeof signedIn>;

/** The mailed link is `PUBLIC_URL/reset-password?token=...`. */
export const resetRequest = z.object({ email });
export const resetConfirmation = z.object({ token: plainText.max(128), password: newPassword });

export const accountDeletion = z.object({ password: typedPassword });

const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time such as 22:00');

const preferences = z.object({
  countryCode: countryCode.nullable(),
  theme: z.enum(APPEARANCES),
  masterAlerts: z.boolean(),
  quietStart: timeOfDay.nullable(),
  quietEnd: timeOfDay.nullable(),
  timeZone: plainText.max(64).describe('An IANA zone, such as Europe/Berlin'),
});

export const profile = preferences.extend({
  id,
  email: z.string(),
  handle: z.string().describe('The public name on comments'),
  curator: z.boolean(),
});
export type Profile = z.infer<typeof profile>;

/** Quiet hours change as a pair: both null, or two different times. */
export const profileChange = preferences
  .extend({ pushToken: plainText.min(1).max(256).nullable() })
  .partial();
export type ProfileChange = z.infer<typeof profileChange>;
