/** Mobile networks in operation, by the brand that their customers know. */

import { isCountryCode } from '@outage/contract/rules';
import { all } from 'mcc-mnc-list';
import { cleanName, dropCountry } from '../names';
import type { Source } from '../source';

/** Railways, emergency services, and networks that several brands share. */
const NOT_PUBLIC = /GSM-R|tetra|rail|ministry|police|defen[cs]e|M2M|IoT|private/i;
const SEVERAL_BRANDS = /[/,;]/;

export const mobileNetworks: Source = {
  credit: { name: 'mcc-mnc-list', licence: 'MIT', use: 'Mobile networks' },
  candidates: () =>
    all()
      .filter(({ type, status, brand }) => type === 'National' && status === 'Operational' && brand)
      .filter(({ brand, operator, bands }) => !NOT_PUBLIC.test(`${brand} ${operator} ${bands}`))
      .filter(({ brand }) => !SEVERAL_BRANDS.test(brand))
      .map(({ brand, operator, countryCode }) => {
        const countryCodes = countryCode.split('/').map((place) => place.slice(0, 2));
        return {
          name: dropCountry(cleanName(brand), countryCodes),
          category: 'isp',
          countryCodes: countryCodes.filter(isCountryCode),
          tier: 4,
          otherNames: operator ? [cleanName(operator)] : [],
        };
      }),
};
