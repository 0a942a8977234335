/** The contract's rules for a service, with each domain reduced to its host. */

import { serviceFields } from '@outage/contract';
import { z } from 'zod';
import { parseDomain } from '../domain';

const host = z.string().transform((text, context) => {
  const parsed = parseDomain(text);
  if (parsed.ok) return parsed.host;
  context.addIssue(`is ${parsed.cause}`);
  return z.NEVER;
});

export const validService = serviceFields.extend({
  domains: serviceFields.shape.domains
    .pipe(z.array(host))
    .transform((hosts) => [...new Set(hosts)]),
});
