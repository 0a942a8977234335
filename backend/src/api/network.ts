/** Which network a request comes from, for the limits that an invented device id cannot dodge. */

import { isIP } from 'node:net';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { Refusal } from '../support/errors';

declare module 'fastify' {
  interface FastifyRequest {
    /** Worked out once: read it through `networkOf`. */
    knownNetwork?: string | null;
  }
}

const LOCAL_RANGES = {
  local: [
    '127.0.0.0/8',
    '10.0.0.0/8',
    '172.16.0.0/12',
    '192.168.0.0/16',
    '::1/128',
    'fc00::/7',
  ].map((range) => ipaddr.parseCIDR(range)),
};
/** Some proxies append the client's port. */
const WITH_PORT = /^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/;

/** An IPv4 address or an IPv6 /56. Null for loopback and private addresses, which have no limits. */
export function networkOfAddress(text: string): string | null {
  const bare = text.replace(WITH_PORT, '$1$2');
  const family = isIP(bare);
  if (!family) return 'unknown';
  const address = family === 4 ? ipaddr.IPv4.parse(bare) : ipaddr.process(bare.replace(/%.*/, ''));
  if (ipaddr.subnetMatch(address, LOCAL_RANGES) === 'local') return null;
  return address.toByteArray().slice(0, 7).join('.');
}

export function networkOf(request: FastifyRequest): string | null {
  if (request.knownNetwork === undefined) request.knownNetwork = networkOfAddress(request.ip ?? '');
  return request.knownNetwork;
}

/** Behind a proxy that we do not believe, every client would look local and so have no limits. */
export function unbelievedProxy(request: FastifyRequest): Refusal | undefined {
  const { 'x-forwarded-for': chain, forwarded, 'x-real-ip': realIp } = request.headers;
  if (!(chain ?? forwarded ?? realIp) || networkOf(request) !== null) return undefined;
  const believedHops = (request.ips?.length ?? 1) - 1;
  if (chain && String(chain).split(',').length <= believedHops) return undefined;
  return new Refusal(
    'untrusted_proxy',
    'This request came through a proxy. The operator must list it in TRUST_PROXY, ' +
      'and have it set X-Forwarded-For.',
  );
}
