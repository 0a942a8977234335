/** Describes something that can be read from the API. */

import type { Reply } from '../domain/reads';
import { http } from './http';

export interface Resource<Body> {
  /** The path and query, which are also its key in the caches. */
  url: string;
  /** Left out of the device's cache, as searches are. */
  transient?: boolean;
  /** Changes too seldom to be read again every minute. */
  steady?: boolean;
  /** True where `held` must survive the arrival of `arrived`. */
  outlives?: (held: Reply<Body>, arrived: Reply<Body>) => boolean;
}

export function urlOf(path: string, params: Record<string, string | undefined> = {}): string {
  return http.getUri({ baseURL: '', url: path, params });
}
