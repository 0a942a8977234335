/** Reads the device's settings and cache before the first screen, and follows the device after. */

import { useEffect, useState } from 'react';
import { watchDemoHeader } from '../services/http';
import { followDevice, restoreReplies } from '../services/queryClient';
import { noteDemo } from '../stores/install';
import { restoreStores } from '../stores/storedState';

export function useStartup(): boolean {
  const [started, setStarted] = useState(false);
  useEffect(() => followDevice(), []);
  useEffect(() => watchDemoHeader(noteDemo), []);
  useEffect(() => {
    void Promise.all([restoreStores(), restoreReplies()]).then(() => setStarted(true));
  }, []);
  return started;
}
