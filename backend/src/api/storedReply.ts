/** A public reply as finished bytes, in each form that a client may ask for. */

import { hash } from 'node:crypto';
import type { IncomingHttpHeaders, OutgoingHttpHeaders } from 'node:http';
import { gzipSync } from 'node:zlib';

export interface Answer {
  status: number;
  headers: OutgoingHttpHeaders;
  /** The same as names and values in turn, which Node writes faster. */
  headerList: string[];
  body?: Buffer;
}

export interface Stored {
  filledAt: number;
  etag: string;
  plain: Answer;
  gzipped: Answer;
  unchanged: Answer;
}

/** Below this, a reply fits one packet anyway. */
const GZIP_FROM = 1200;
const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/;

function answerOf(status: number, headers: OutgoingHttpHeaders, body?: Buffer): Answer {
  return { status, headers, headerList: Object.entries(headers).flat().map(String), body };
}

export function store(value: object, filledAt: number, common: OutgoingHttpHeaders): Stored {
  const json = Buffer.from(JSON.stringify(value));
  const etag = `W/"${hash('sha1', json, 'base64url')}"`;
  const headers = {
    ...common,
    'cache-control': 'public, max-age=1',
    etag,
    vary: 'Accept-Encoding, Origin',
  };
  const answer = (body: Buffer, encoding?: OutgoingHttpHeaders): Answer => {
    const content = {
      'content-type': 'application/json; charset=utf-8',
      'content-length': body.length,
    };
    return answerOf(200, { ...headers, ...content, ...encoding }, body);
  };
  const plain = answer(json);
  const gzipped =
    json.length < GZIP_FROM ? plain : answer(gzipSync(json), { 'content-encoding': 'gzip' });
  return { filledAt, etag, plain, gzipped, unchanged: answerOf(304, headers) };
}

export function choose(stored: Stored, request: IncomingHttpHeaders): Answer {
  if (request['if-none-match']?.includes(stored.etag)) return stored.unchanged;
  return TAKES_GZIP.test(request['accept-encoding'] ?? '') ? stored.gzipped : stored.plain;
}
