/** Per-service alert toggles, and the alerts that wait on the server. */

import type { Alert, AlertPref, List } from '@outage/contract';
import { write } from './http';
import type { Resource } from './resource';

export const alertsApi = {
  toggles: (): Resource<List<AlertPref>> => ({ url: '/alerts', steady: true }),

  toggle: (serviceId: string, enabled: boolean): Promise<AlertPref> =>
    write('PUT', `/alerts/${serviceId}`, { enabled }),

  collect: (): Promise<List<Alert>> => write('POST', '/alerts/collect'),
};
