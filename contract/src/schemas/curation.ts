/** What a curator may write. The server also decides whether each domain is valid. */

import { z } from 'zod';
import { CATEGORIES } from '../rules';
import { countryCode, writtenText } from './common';

const NAME_LIMIT = 120;
const LIST_LIMIT = 300;
const TIER_RULE = 'must be a whole number from 1 (a household name) to 5 (the long tail)';
const SWITCH_RULE = 'must be yes or no';

const serviceName = writtenText(NAME_LIMIT)
  .overwrite((text) => text.replace(/\s+/g, ' '))
  .min(1, 'must not be empty')
  .refine((text) => !/\p{Cc}/u.test(text), 'must not contain control characters');

function distinct<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z
    .array(item)
    .overwrite((items) => [...new Set(items)])
    .max(LIST_LIMIT, `must have at most ${LIST_LIMIT} entries`);
}

export const serviceFields = z.object({
  slug: z
    .string()
    .max(NAME_LIMIT, `must be at most ${NAME_LIMIT} characters`)
    .regex(
      /^[a-z0-9]+(?:-[a-z0-9]+)*$/,
      'must be lower-case letters and digits, with dashes between',
    )
    .describe('The permanent identity: the id is derived from it'),
  name: serviceName,
  category: z.enum(CATEGORIES, `must be one of ${CATEGORIES.join(', ')}`),
  countryCodes: distinct(countryCode).default([]).describe('Empty means worldwide'),
  domains: distinct(z.string()).default([]).describe('The main one first'),
  aliases: distinct(serviceName).default([]).describe('Nicknames and local names, for search'),
  tier: z.int(TIER_RULE).min(1, TIER_RULE).max(5, TIER_RULE).default(3),
  alertsEligible: z.boolean(SWITCH_RULE).default(false),
  statusPageUrl: writtenText(500)
    .pipe(z.url({ protocol: /^https?$/, error: 'must be a link that starts with https://' }))
    .nullable()
    .default(null),
  active: z.boolean(SWITCH_RULE).default(true).describe('A service is deactivated, never deleted'),
});
export type ServiceFields = z.infer<typeof serviceFields>;
