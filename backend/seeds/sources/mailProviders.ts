/** Public mail services. A provider's mailbox merges into the provider. */

import { isCountryCode } from '@outage/contract/rules';
import { cleanName } from '../names';
import { load, type Source } from '../source';

interface Provider {
  companyProvider: string;
  type: string;
  domains?: string[];
}

const FILE = '@mikkelscheike/email-provider-links/dist/providers/emailproviders.json';

export const mailProviders: Source = {
  credit: { name: '@mikkelscheike/email-provider-links', licence: 'MIT', use: 'Mail services' },
  candidates: () =>
    (load(FILE) as { providers: Provider[] }).providers
      .filter(({ type }) => type === 'public_provider')
      .map(({ companyProvider, domains = [] }) => ({
        name: cleanName(companyProvider),
        category: 'messaging',
        countryCodes: [domains[0]?.split('.').at(-1)?.toUpperCase() ?? ''].filter(isCountryCode),
        tier: 5,
        links: domains.slice(0, 1),
      })),
};
