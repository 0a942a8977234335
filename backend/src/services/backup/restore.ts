/** Loads a backup into an empty database, in one transaction. */

import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { sql } from 'kysely';
import { exclusively } from '../../db/locks';
import { applyMigrations, refuseNewerRelease } from '../../db/migrate';
import type { Db } from '../../db/tables';
import { vacuum } from '../../db/upkeep';
import { OperatorError } from '../../support/errors';
import { FORMAT_VERSION, ROWS_AT_ONCE, header, tablesInOrder } from './format';
import { withoutIndexes } from './indexes';

function notWhole(): OperatorError {
  return new OperatorError('This file is cut short, damaged or not a backup. Nothing was changed.');
}

/** Reads the file through once, so that gzip's checksum finds damage before any row is loaded. */
export async function verifyBackup(file: string): Promise<void> {
  const nowhere = new Writable({ write: (_chunk, _encoding, done) => done() });
  await pipeline(createReadStream(file), createGunzip(), nowhere).catch((error: Error) => {
    throw 'syscall' in error ? error : notWhole();
  });
}

async function* linesOf(file: string): AsyncGenerator<string, void> {
  yield* createInterface(createReadStream(file).pipe(createGunzip()));
}

function parse(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    throw notWhole();
  }
}

async function buildSchema(trx: Db, headerLine: string): Promise<void> {
  const { data } = header.safeParse(parse(headerLine));
  if (!data) throw notWhole();
  if (data.version > FORMAT_VERSION) {
    throw new OperatorError(
      'This backup is in the format of a newer release. Nothing was changed.',
    );
  }
  refuseNewerRelease(data.migrations, 'backup');
  await applyMigrations(trx, data.migrations);
  // The rows that a migration starts a table with are in the backup too.
  const tables = (await tablesInOrder(trx)).map((name) => sql.id(name));
  await sql`truncate ${sql.join(tables)}`.execute(trx);
}

async function loadRows(trx: Db, lines: AsyncIterable<string>): Promise<number> {
  let table: string | undefined;
  let rows: string[] = [];
  let loaded = 0;
  let promised: unknown;

  async function flush(): Promise<void> {
    if (table === undefined || rows.length === 0) return;
    await sql`
      insert into ${sql.id(table)}
      select * from json_populate_recordset(null::${sql.id(table)}, ${`[${rows.join()}]`})`.execute(
      trx,
    );
    loaded += rows.length;
    rows = [];
  }

  for await (const line of lines) {
    if (line.startsWith('{')) {
      if (rows.push(line) === ROWS_AT_ONCE) await flush();
    } else {
      await flush();
      const value = parse(line);
      if (typeof value === 'string') table = value;
      else promised = value;
    }
  }
  if (promised !== loaded) throw notWhole();
  return loaded;
}

/** Returns the number of rows. */
export async function restore(db: Db, file: string): Promise<number> {
  const rowCount = await exclusively(db.withoutPlugins(), 'schema', async (trx) => {
    if ((await tablesInOrder(trx)).length > 0) {
      throw new OperatorError(
        'This database is not empty. Restore into a new DATA_DIR or a new PostgreSQL database, ' +
          'before any server has started on it. Nothing was changed.',
      );
    }
    const lines = linesOf(file);
    await buildSchema(trx, (await lines.next()).value ?? '');
    const loaded = await withoutIndexes(trx, () => loadRows(trx, lines));
    await applyMigrations(trx);
    return loaded;
  });
  await vacuum(db);
  return rowCount;
}
