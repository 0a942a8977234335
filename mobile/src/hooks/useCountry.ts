/** The country that states are shown for. */

import { isCountryCode } from '@outage/contract/rules';
import { getLocales } from 'expo-localization';
import { usePreferences } from '../stores/preferences';

/** For a link opened on a device that names no region. Detail always says which country it shows. */
const LAST_RESORT = 'US';

export const DEVICE_REGION = getLocales()
  .map(({ regionCode }) => regionCode ?? '')
  .find(isCountryCode);

/** The one that a link names, else the chosen one, else the device's region. */
export function useCountry(linked = ''): string {
  const chosen = usePreferences(({ country }) => country);
  const named = String(linked).toUpperCase();
  return isCountryCode(named) ? named : (chosen ?? DEVICE_REGION ?? LAST_RESORT);
}
