/** Ids follow from names, so that they are the same in every installation and release. */

import { parse, v5 } from 'uuid';

const SERVICES = parse('6f1d0c52-3b0e-4f57-9a53-0d6c1c7e8a21');
const WEBSITES = parse('b8a47e90-52c3-4d1a-8e6f-7a9d2f4c5b13');

export function serviceId(slug: string): string {
  return v5(slug, SERVICES);
}

export function websiteId(domain: string): string {
  return v5(domain, WEBSITES);
}
