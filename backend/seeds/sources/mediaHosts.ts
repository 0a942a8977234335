/** Hosts of video, audio and documents. Anyone may join that registry, so we pick from it. */

import { CATEGORIES } from '@outage/contract/rules';
import { cleanName } from '../names';
import { load, readList, type Source } from '../source';

interface Provider {
  provider_name: string;
  provider_url: string;
}

export const mediaHosts: Source = {
  credit: { name: 'oembed-providers', licence: 'MIT', use: 'Media hosts' },
  candidates() {
    const picks = readList('media-hosts.txt');
    return (load('oembed-providers') as Provider[]).flatMap(({ provider_name, provider_url }) => {
      const line = picks.find((names) => names.split(/: |\|/).includes(provider_name));
      const category = CATEGORIES.find((category) => line?.startsWith(`${category}:`));
      const name = cleanName(provider_name);
      return category ? { name, category, countryCodes: [], tier: 5, links: [provider_url] } : [];
    });
  },
};
