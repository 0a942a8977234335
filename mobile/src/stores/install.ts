/** What this install knows about itself and its server. */

import { randomId } from '../services/randomId';
import { storedState } from './storedState';

interface Install {
  /** Random, and no fingerprint. The server throttles reports by it. */
  deviceHash: string;
  /** Stored, so that a demo server's cached replies are labelled too. */
  demo: boolean;
}

export const useInstall = storedState<Install>('install', ({ deviceHash = '', demo }) => ({
  deviceHash: /^[0-9a-f]{32}$/.test(deviceHash) ? deviceHash : randomId(),
  demo: demo === true,
}));

export function noteDemo(demo: boolean): void {
  if (useInstall.getState().demo !== demo) useInstall.setState({ demo });
}

/** Stores the id as it is used, so that the next launch reports under the same one. */
export function claimDeviceHash(): string {
  const { deviceHash } = useInstall.getState();
  useInstall.setState({ deviceHash });
  return deviceHash;
}
