/** The user's country and appearance. */

import { APPEARANCES, isCountryCode, type Appearance } from '@outage/contract/rules';
import { storedState } from './storedState';

interface Preferences {
  /** Null until the user has picked one. */
  country: string | null;
  appearance: Appearance;
}

export const usePreferences = storedState<Preferences>('preferences', (stored) => ({
  country: stored.country && isCountryCode(stored.country) ? stored.country : null,
  appearance: APPEARANCES.find((known) => known === stored.appearance) ?? 'system',
}));

export function chooseCountry(country: string): void {
  usePreferences.setState({ country });
}

export function chooseAppearance(appearance: Appearance): void {
  usePreferences.setState({ appearance });
}
