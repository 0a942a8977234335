/** How the API's values read on a page. */

import type { Category, Entry, ServiceEntry } from '@outage/contract';

export const CATEGORY_NAMES: Record<Category, string> = {
  social: 'Social',
  gaming: 'Gaming',
  streaming: 'Streaming',
  messaging: 'Messaging',
  banking: 'Banking',
  cloud: 'Cloud',
  isp: 'Internet',
};

const COUNTRIES_SHOWN = 4;
const regions = new Intl.DisplayNames('en', { type: 'region' });
const times = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export const TIME_ZONE = times.resolvedOptions().timeZone;

export const countryName = (code: string): string => regions.of(code) ?? code;

export const dateAndTime = (time: string): string => times.format(new Date(time));

export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export function countryList(codes: string[]): string {
  const more = codes.length - COUNTRIES_SHOWN;
  return codes.slice(0, COUNTRIES_SHOWN).join(', ') + (more > 0 ? ` +${more}` : '');
}

export function serviceMeta(service: Pick<ServiceEntry, 'category' | 'countryCodes'>): string {
  return `${CATEGORY_NAMES[service.category]} · ${countryList(service.countryCodes) || 'Worldwide'}`;
}

export const entryMeta = (entry: Entry): string =>
  entry.type === 'service' ? serviceMeta(entry) : 'Website';
