/** A client for tests, speaking real HTTP to a server. */

import { randomUUID } from 'node:crypto';
import { API_PREFIX, filedReport, serviceDetail, status, type NewReport } from '@outage/contract';

export interface Call {
  body?: unknown;
  token?: string;
  /** The client's address, as a trusted proxy would pass it on. */
  from?: string;
  headers?: Record<string, string>;
}

export function createApi(url: string) {
  async function call(method: string, path: string, { body, token, from, headers }: Call = {}) {
    const response = await fetch(url + API_PREFIX + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(from && { 'x-forwarded-for': from }),
        ...headers,
      },
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: text && JSON.parse(text),
    };
  }

  const get = (path: string, options?: Call) => call('GET', path, options);
  const post = (path: string, body?: unknown, options?: Call) =>
    call('POST', path, { ...options, body });

  /** From a new device in Germany, unless told otherwise. */
  function report(targetId: string, fields: Partial<NewReport> = {}, options?: Call) {
    const body = { deviceHash: randomUUID(), countryCode: 'DE', problemType: 'login', ...fields };
    return post(`/targets/${targetId}/reports`, body, options);
  }

  return {
    call,
    get,
    post,
    report,
    /** Fails unless every one is accepted. */
    async reportMany(targetId: string, count: number, fields?: Partial<NewReport>, options?: Call) {
      const replies = await Promise.all(
        Array.from({ length: count }, () => report(targetId, fields, options)),
      );
      return replies.map((reply) => filedReport.parse(reply.body));
    },
    idOf: async (slug: string) => serviceDetail.parse((await get(`/services/${slug}`)).body).id,
    status: async (targetId: string, country = 'DE') =>
      status.parse((await get(`/targets/${targetId}/status?country=${country}`)).body),
  };
}

export type Api = ReturnType<typeof createApi>;
