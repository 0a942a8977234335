/** Reads the domains and ranks of a list, in whichever columns its publisher put them. */

import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';
import { OperatorError } from '../../../support/errors';
import { decodeUtf8, DELIMITERS, headingOf, isBlank, LINE_ENDS, wholeNumber } from './importedFile';
import { parseDomain } from '../domain';
import type { ListStream } from './listFile';
import { LAST, type RankedDomain } from '../websites/order';

export interface RefusedRow {
  cause: string;
  line: number;
  value: string;
}

/** Column numbers. A list without ranks has -1 for that. */
interface Layout {
  domain: number;
  rank: number;
}

const DOMAIN_HEADING = /^(?:domains?|domainname|origin|host|hostname|website|site|url)$/;
const RANK_HEADING = /^(?:rank|globalrank|ranking|position)$/;
/** Room for a title and notes above the first row. */
const PREAMBLE_LIMIT = 50;

function layoutOfHeader(cells: string[]): Layout | undefined {
  const headings = cells.map(headingOf);
  const domain = headings.findIndex((heading) => DOMAIN_HEADING.test(heading));
  const rank = headings.findIndex((heading) => RANK_HEADING.test(heading));
  return domain < 0 ? undefined : { domain, rank };
}

function layoutOfRow(cells: string[]): Layout | undefined {
  const domain = cells.findIndex((cell) => parseDomain(cell).ok);
  if (domain < 0) return undefined;
  const rank = cells.findIndex((cell) => wholeNumber(cell) !== undefined);
  // One broken rank in the first row must not cost the whole list its ranks.
  return { domain, rank: rank < 0 ? domain - 1 : rank };
}

function readRow(cells: string[], layout: Layout, line: number): RankedDomain | RefusedRow {
  const value = cells[layout.domain] ?? '';
  const parsed = parseDomain(value);
  if (!parsed.ok) return { cause: parsed.cause, line, value };

  const written = cells[layout.rank]?.trim();
  if (!written) return { domain: parsed.domain, rank: null };
  const rank = wholeNumber(written) ?? 0;
  if (rank >= 1 && rank < LAST) return { domain: parsed.domain, rank };
  return { cause: 'a rank that is not a whole number from 1 up', line, value: written };
}

export async function* listRows({
  name,
  bytes,
}: ListStream): AsyncGenerator<RankedDomain | RefusedRow> {
  const parser = parse({
    delimiter: DELIMITERS,
    record_delimiter: LINE_ENDS,
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: 64 * 1024,
  });
  const records: AsyncIterable<string[]> = pipeline(
    decodeUtf8(bytes, name),
    parser,
    () => undefined,
  );

  let layout: Layout | undefined;
  let line = 0;
  const preamble: RefusedRow[] = [];
  for await (const cells of records) {
    line++;
    if (isBlank(cells)) continue;
    layout ??= layoutOfRow(cells);
    const row = layout && readRow(cells, layout, line);
    const header = row && 'domain' in row ? undefined : layoutOfHeader(cells);
    if (header) {
      layout = header;
      preamble.length = 0;
    } else if (row) {
      // With no header below them, the lines above were rows too.
      if (preamble.length > 0) yield* preamble.splice(0);
      yield row;
    } else if (preamble.push({ cause: 'no domain', line, value: cells.join() }) > PREAMBLE_LIMIT) {
      break;
    }
  }
  if (!layout) {
    throw new OperatorError(
      `${name} is not a list of domains. It needs a "domain" or "origin" column, ` +
        'or rows such as "1,example.com".',
    );
  }
}
