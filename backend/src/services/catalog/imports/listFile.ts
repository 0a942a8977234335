/** Opens a rank list as it was downloaded: plain, gzipped, or a zip of one or more lists. */

import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import yauzl from 'yauzl';
import { OperatorError } from '../../../support/errors';

export interface ListStream {
  name: string;
  bytes: AsyncIterable<Uint8Array>;
  /** From 0 to 1. */
  progress(): number;
}

const GZIP = '1f8b';
const ZIP = '504b';
/** Not a folder, a readme, or the hidden twin that macOS adds for each file. */
const LIST_ENTRY = /(?:^|\/)(?!\.|readme|licen[cs]e)[^/]+\.(?:csv|tsv|txt)$/i;

function counted(name: string, chunks: AsyncIterable<Buffer>, size: number): ListStream {
  let read = 0;
  async function* bytes(): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      read += chunk.length;
      yield chunk;
    }
  }
  return { name, bytes: bytes(), progress: () => read / size };
}

async function* zipEntries(path: string): AsyncGenerator<ListStream> {
  const zip = await yauzl.openPromise(path);
  let lists = 0;
  for await (const entry of zip.eachEntry()) {
    if (!LIST_ENTRY.test(entry.fileName)) continue;
    lists++;
    yield counted(
      `${path} (${entry.fileName})`,
      await zip.openReadStreamPromise(entry),
      entry.uncompressedSize,
    );
  }
  if (lists === 0) throw new OperatorError(`${path} holds no .csv, .tsv or .txt file.`);
}

export async function* openLists(path: string): AsyncGenerator<ListStream> {
  const signature = (await buffer(createReadStream(path, { end: 1 }))).toString('hex');
  if (signature === ZIP) return yield* zipEntries(path);

  const { size } = await stat(path);
  const file = createReadStream(path);
  // The pipeline passes a failure on to its last stream, whose reader reports it.
  const bytes = signature === GZIP ? pipeline(file, createGunzip(), () => undefined) : file;
  yield { name: path, bytes, progress: () => file.bytesRead / size };
}
