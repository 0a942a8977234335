/** What every API request passes before its route. */

import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { DEMO_HEADER, SECOND } from '@outage/contract';
import type { FastifyRequest } from 'fastify';
import type { Backend } from '../backend';
import { Refusal } from '../support/errors';
import { networkOf, networkOfAddress, unbelievedProxy } from './network';
import type { ReplyCache } from './ReplyCache';
import type { App } from './types';

/** Generous, since a carrier puts thousands of phones behind one address. Cached reads are free. */
const FLOOD = { max: 600, timeWindow: 10 * SECOND };
const METRO_PORT = '8081';

/** The headers of every API reply. They change once a second, with the date. */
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

function isMetro(origin = ''): boolean {
  const url = URL.parse(origin);
  return (
    url?.port === METRO_PORT &&
    (url.hostname === 'localhost' || networkOfAddress(url.hostname) === null)
  );
}

function isWrite({ method }: FastifyRequest): boolean {
  return method !== 'GET' && method !== 'HEAD';
}

export async function allowMetro(app: App): Promise<void> {
  await app.register(cors, {
    origin: (origin, allow) => allow(null, isMetro(origin)),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['date', 'retry-after', DEMO_HEADER],
  });
}

export async function guardApi(api: App, backend: Backend, cache: ReplyCache): Promise<void> {
  const headers = commonHeaders(backend);
  api.decorateRequest('knownNetwork');
  api.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers());
    done(isWrite(request) && !backend.local ? unbelievedProxy(request) : undefined);
  });
  api.addHook('onSend', (request, reply, _payload, done) => {
    if (isWrite(request) && reply.statusCode < 300) cache.afterWrite();
    done();
  });

  await api.register(rateLimit, { ...FLOOD, global: false, cache: 50_000 });
  const count = api.createRateLimit({ keyGenerator: (request) => networkOf(request) ?? '' });
  api.addHook('onRequest', async (request) => {
    if (networkOf(request) === null) return;
    const tally = await count(request);
    if (!tally.isAllowed && tally.isExceeded) {
      throw new Refusal('too_many_attempts', 'Too many requests from this network.', tally.ttl);
    }
  });
}
