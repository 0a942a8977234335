/** The backend's test server, loaded by tsx: Playwright's own loader cannot import its JSON. */

import { tsImport } from 'tsx/esm/api';
import type * as Support from '../../backend/test/support/server';

export type { TestServer } from '../../backend/test/support/server';

export const { startTestServer, TestClock }: typeof Support = await tsImport(
  '../../backend/test/support/server.ts',
  import.meta.url,
);
