/** `backup FILE`: the whole installation in one file. */

import type { Command } from 'commander';
import { connect } from '../db/connect';
import { backUp } from '../services/backup/backUp';
import { withDatabase } from './context';

export function addBackup(program: Command): void {
  program
    .command('backup')
    .description('write everything to one file that only you can read')
    .argument('<file>', 'where to write it')
    .action((file: string) =>
      // Not migrated first, so that a backup before an upgrade is the old release's.
      withDatabase(async (db) => {
        const rowCount = await backUp(db, file);
        console.log(`Backed up ${rowCount.toLocaleString('en')} rows to ${file}`);
      }, connect),
    );
}
