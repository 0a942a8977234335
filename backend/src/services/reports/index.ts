/** Filing, reading and voiding reports. */

import type { Entry, FiledReport, NewReport, Report } from '@outage/contract';
import { v7 as timeOrderedId } from 'uuid';
import { exclusively } from '../../db/locks';
import type { Db } from '../../db/tables';
import { batched } from '../../support/batcher';
import type { Clock } from '../../support/clock';
import { Refusal } from '../../support/errors';
import type { KeyedHash } from '../../support/keyedHash';
import { maskPublicText } from '../../support/maskPublicText';
import type { StatusSources } from '../status/statusReader';
import { fileBatch, type Submission } from './fileBatch';
import { pruneCounts } from './prune';
import { recentReports, type RecentQuery } from './recent';
import { voidReports, type VoidRange } from './voidReports';

export interface Sender {
  userId: string | null;
  /** Null for a local client. */
  network: string | null;
  idempotencyKey: string | null;
}

export interface Reports {
  /** Resolves only after the commit. */
  file(target: Entry, report: NewReport, sender: Sender): Promise<FiledReport>;
  recent(query: RecentQuery): Promise<Report[]>;
  void(range: VoidRange): Promise<number>;
  prune(): Promise<void>;
}

interface Needs {
  db: Db;
  clock: Clock;
  hash: KeyedHash;
  statusSources: StatusSources;
}

export function createReports({ db, clock, hash, statusSources }: Needs): Reports {
  const { read, justFiled } = statusSources;
  const submit = batched({
    run: (submissions: Submission[]) =>
      exclusively(db, 'reports', (trx) => fileBatch(trx, submissions, read, clock.now())),
    batchLimit: 250,
    queueLimit: 4000,
  });

  return {
    async file(target, report, { userId, network, idempotencyKey }) {
      const outcome = await submit({
        id: timeOrderedId(),
        createdAt: '',
        counted: false,
        targetId: target.id,
        targetType: target.type,
        countryCode: report.countryCode,
        problemType: report.problemType,
        note: report.note ? maskPublicText(report.note) : null,
        deviceHash: hash(report.deviceHash),
        networkTargetHash: network && hash(`${network} ${target.id}`),
        userId,
        idempotencyKey,
      });
      if (outcome instanceof Refusal) throw outcome;
      justFiled.keep({ targetId: target.id, countryCode: report.countryCode }, outcome.status);
      return outcome;
    },
    recent: (query) => recentReports(db, query, clock.now()),
    void: (range) => voidReports(db, clock, range).finally(() => justFiled.clear()),
    prune: () => pruneCounts(db, clock.now()),
  };
}
