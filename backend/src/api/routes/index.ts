/** Every resource of the API. */

import type { Backend } from '../../backend';
import type { App } from '../types';
import { homeRoutes } from './home';
import { reportRoutes } from './reports';
import { serverRoutes } from './server';
import { serviceRoutes } from './services';
import { statusRoutes } from './status';
import { websiteRoutes } from './websites';

export const ROUTES: ((api: App, backend: Backend) => void)[] = [
  serverRoutes,
  homeRoutes,
  serviceRoutes,
  websiteRoutes,
  statusRoutes,
  reportRoutes,
];
