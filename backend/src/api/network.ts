/** Which network a request comes from, for the limits that an invented device id cannot dodge. */

import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { Refusal } from '../support/errors';

const LOCAL_RANGES = new Set(['loopback', 'private', 'uniqueLocal']);
/** Some proxies append the client's port. */
const WITH_PORT = /^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/;

/** An IPv4 address or an IPv6 /56. Null for loopback and private addresses, which have no limits. */
export function networkOfAddress(text: string): string | null {
  const bare = text.replace(WITH_PORT, '$1$2');
  if (!ipaddr.isValid(bare)) return 'unknown';
  const address = ipaddr.process(bare);
  if (LOCAL_RANGES.has(address.range())) return null;
  return address.toByteArray().slice(0, 7).join('.');
}

const networks = new WeakMap<FastifyRequest, string | null>();

export function networkOf(request: FastifyRequest): string | null {
  let network = networks.get(request);
  if (network === undefined) networks.set(request, (network = networkOfAddress(request.ip ?? '')));
  return network;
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
