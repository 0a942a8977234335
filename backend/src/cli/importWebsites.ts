/** `import-websites`: loads rank lists, with a progress bar and a closing count. */

import { basename } from 'node:path';
import { SECOND } from '@outage/contract';
import cliProgress from 'cli-progress';
import type { Command } from 'commander';
import type { Db } from '../db/tables';
import { WebsiteImport, type WebsiteTally } from '../services/catalog/imports/importWebsites';
import { requireFile } from '../services/catalog/imports/importedFile';
import { withDatabase } from './context';

const figure = (count: number): string => count.toLocaleString('en');

function summary({ added, merged, refused }: WebsiteTally): string {
  const causes = [...refused.values()].sort((a, b) => b.count - a.count);
  const total = causes.reduce((sum, { count }) => sum + count, 0);
  return [
    `${figure(added)} added, ${figure(merged)} merged, ${figure(total)} refused`,
    ...causes.map(({ count, first: { cause, file, line, value } }) => {
      const example = JSON.stringify(value.slice(0, 80));
      return `  ${figure(count)} × ${cause}, first at line ${line} of ${file}: ${example}`;
    }),
  ].join('\n');
}

async function importWithProgress(db: Db, paths: string[]): Promise<void> {
  const bar = new cliProgress.SingleBar({
    format: '{bar} {percentage}% {duration_formatted} {file}',
    noTTYOutput: true,
    notTTYSchedule: 10 * SECOND,
    linewrap: true,
  });
  const job = new WebsiteImport(db, (list) =>
    bar.update(list.progress(), { file: basename(list.name) }),
  );
  bar.start(1, 0, { file: '' });
  try {
    await job.run(paths);
  } finally {
    bar.stop();
    console.log(summary(job.tally));
  }
}

export function addImportWebsites(program: Command): void {
  program
    .command('import-websites')
    .description('add the domains of rank lists such as Tranco; safe to run again')
    .argument('<FILE...>', 'lists as published: plain, gzip or zip')
    .action(async (paths: string[]) => {
      for (const path of paths) await requireFile(path);
      await withDatabase((db) => importWithProgress(db, paths));
    });
}
