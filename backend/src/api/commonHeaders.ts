/** The headers of every API reply. They change once a second, with the date. */

import { DEMO_HEADER, SECOND } from '@outage/contract';
import type { Backend } from '../backend';

export function commonHeaders({ clock, demo }: Backend): () => Record<string, string> {
  let latest = { second: NaN, headers: {} };
  return () => {
    const second = Math.floor(clock.now() / SECOND);
    if (second !== latest.second) {
      const headers = {
        date: new Date(second * SECOND).toUTCString(),
        'cache-control': 'private, no-store',
        'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
        'x-content-type-options': 'nosniff',
        ...(demo && { [DEMO_HEADER]: 'true' }),
      };
      latest = { second, headers };
    }
    return latest.headers;
  };
}
