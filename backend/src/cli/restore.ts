/** `restore FILE`: a backup into an empty database of either kind. */

import type { Command } from 'commander';
import { connect } from '../db/connect';
import { restore, verifyBackup } from '../services/backup/restore';
import { withDatabase } from './context';

export function addRestore(program: Command): void {
  program
    .command('restore')
    .description('load a backup into an empty database, embedded or PostgreSQL')
    .argument('<file>', 'a file that backup wrote')
    .action(async (file: string) => {
      await verifyBackup(file);
      await withDatabase(async (db) => {
        const rowCount = await restore(db, file);
        console.log(`Restored ${rowCount.toLocaleString('en')} rows from ${file}`);
      }, connect);
    });
}
