/** What the importers share about a table saved as text. */

import { stat } from 'node:fs/promises';
import { OperatorError } from '../../../support/errors';

export const DELIMITERS = [',', ';', '\t'];
export const LINE_ENDS = ['\r\n', '\n', '\r'];

/** "Status Page", `status_page` and `statusPage` are one heading. */
export function headingOf(cell: string): string {
  return cell.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

const GROUPED = /^([1-9]\d{0,2}(?:[,.'’\s]\d{3})+)(?:[.,]00?)?$/;

/** However a spreadsheet writes it: 1000, 1000.0, "1,000", "1.000" or 1E+03. */
export function wholeNumber(cell: string): number | undefined {
  const text = cell.normalize('NFKC').trim();
  const value = Number(GROUPED.exec(text)?.[1]?.replace(/\D/g, '') ?? text.replace(',', '.'));
  return text !== '' && Number.isInteger(value) ? value : undefined;
}

export function isBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

export async function requireFile(path: string): Promise<void> {
  const found = await stat(path).catch(() => undefined);
  if (!found?.isFile()) throw new OperatorError(`There is no file at ${path}.`);
}

/** With or without a byte-order mark. */
export async function* decodeUtf8(
  chunks: AsyncIterable<Uint8Array>,
  fileName: string,
): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decode(chunk?: Uint8Array): string {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new OperatorError(`${fileName} is not UTF-8 text. Save it as "CSV UTF-8".`);
    }
  }
  for await (const chunk of chunks) yield decode(chunk);
  yield decode();
}
