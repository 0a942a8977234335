/** Reads a curator's spreadsheet, saved as CSV, into rows of named cells. */

import { CsvError, parse, type InfoRecord } from 'csv-parse/sync';
import { OperatorError } from '../../../support/errors';
import { DELIMITERS, isBlank, LINE_ENDS } from './importedFile';
import { fieldOf, type Field } from './sheetColumns';

export interface SheetRow {
  line: number;
  /** Trimmed. A column that the sheet lacks has no entry. */
  cells: Partial<Record<Field, string>>;
  fault?: string;
}

export interface Sheet {
  rows: SheetRow[];
  ignoredHeadings: string[];
}

interface Header {
  line: number;
  delimiter: string;
  headings: string[];
}

/** Room for a title and notes above the header. */
const PREAMBLE_LIMIT = 50;

function findHeader(lines: string[]): Header {
  for (const [index, text] of lines.slice(0, PREAMBLE_LIMIT).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parse(text, { delimiter, trim: true, skip_records_with_error: true });
      const fields = cells.map(fieldOf);
      if (fields.includes('slug') || (fields.includes('name') && fields.includes('category'))) {
        return { line: index + 1, delimiter, headings: cells };
      }
    }
  }
  throw new OperatorError(
    'line 1: no header row was found. It needs the columns "name" and "category", or "slug".',
  );
}

function requireDistinct({ line, headings }: Header, fields: (Field | undefined)[]): void {
  fields.forEach((field, index) => {
    const first = fields.indexOf(field);
    if (!field || first === index) return;
    throw new OperatorError(
      `line ${line}: the columns "${headings[first]}" and "${headings[index]}" mean the same. ` +
        'Keep one of them.',
    );
  });
}

export function readSheet(text: string): Sheet {
  const lines = text.split(new RegExp(LINE_ENDS.join('|')));
  const header = findHeader(lines);
  const { headings, delimiter } = header;
  const fields = headings.map(fieldOf);
  requireDistinct(header, fields);

  const rows: SheetRow[] = [];
  // A quoted cell may span lines, so a row starts on the line after the last one's end.
  let line = header.line + 1;
  function addRow(values: string[], { lines: linesRead }: InfoRecord): null {
    const named = values.flatMap((value, at) => (fields[at] ? [[fields[at], value.trim()]] : []));
    const stray = values.find((value, at) => value.trim() !== '' && !headings[at]);
    const fault =
      stray &&
      `the cell "${stray}" has no column. Give it a heading, or put quotes around a cell that ` +
        'holds the separator.';
    const repeatsHeader = values.join() === headings.join();
    if (!isBlank(values) && !repeatsHeader) {
      rows.push({ line, cells: Object.fromEntries(named), fault });
    }
    line = header.line + linesRead + 1;
    return null;
  }

  try {
    const body = lines.slice(header.line).join('\n');
    parse(body, { delimiter, trim: true, relax_column_count: true, on_record: addRow });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(
      `line ${line}: a quotation mark is misplaced or never closed. ` +
        'Put quotes around the whole cell, and double any inside it.',
    );
  }
  if (rows.length === 0) throw new OperatorError(`line ${line}: no rows follow the header.`);
  return { rows, ignoredHeadings: headings.filter((heading, at) => heading && !fields[at]) };
}
