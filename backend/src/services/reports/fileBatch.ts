/** Files all the reports that arrived together, inside one transaction. */

import type { FiledReport, Status } from '@outage/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import { Refusal } from '../../support/errors';
import { advanceSnapshots } from '../status/advance';
import type { StatusReader } from '../status/statusReader';
import { claimWeight } from './networkWeight';
import { insertReports, type ReportRecord } from './records';
import { Throttle } from './throttle';

/** Its `createdAt` and `counted` are filled in here, if it is accepted. */
export interface Submission extends ReportRecord {
  networkTargetHash: string | null;
}

async function store(trx: Db, accepted: Submission[], now: number): Promise<void> {
  const hashes = accepted.map((record) => record.networkTargetHash);
  const counted = await claimWeight(trx, hashes, now);
  accepted.forEach((record, index) => (record.counted = counted[index] === true));
  await insertReports(trx, accepted);
  await advanceSnapshots(trx, accepted, now);
}

/** An account may have been deleted while its report waited, and must leave no trace. */
async function deletedUsers(trx: Db, submissions: Submission[]): Promise<Set<string | null>> {
  const ids = submissions.flatMap(({ userId }) => userId ?? []);
  if (ids.length === 0) return new Set();
  const { rows } = await sql<{ id: string }>`
    select unnest(${ids}::uuid[]) as id
    except select id from users where id = any(${ids}::uuid[])`.execute(trx);
  return new Set(rows.map(({ id }) => id));
}

/** Needs the `reports` lock. Answers each submission at its own index. */
export async function fileBatch(
  trx: Db,
  submissions: Submission[],
  readStatuses: StatusReader,
  now: number,
): Promise<(FiledReport | Refusal)[]> {
  const throttle = await Throttle.load(trx, submissions, now);
  const deleted = await deletedUsers(trx, submissions);
  const createdAt = new Date(now).toISOString();
  const accepted: Submission[] = [];
  const outcomes = submissions.map((submission) => {
    if (deleted.has(submission.userId)) return new Refusal('unauthorized', 'This account is gone.');
    const settled = throttle.firstTry(submission) ?? throttle.refusal(submission);
    if (settled) return settled;
    submission.createdAt = createdAt;
    throttle.remember(submission);
    accepted.push(submission);
    return submission;
  });
  if (accepted.length > 0) await store(trx, accepted, now);

  const answered = submissions.filter((_, index) => !(outcomes[index] instanceof Refusal));
  const statuses = (answered.length > 0 ? await readStatuses(trx, answered, now) : []).values();
  return outcomes.map((outcome) => {
    if (outcome instanceof Refusal) return outcome;
    const { id, problemType, note, createdAt } = outcome;
    return {
      report: { id, problemType, note, createdAt },
      status: statuses.next().value as Status,
    };
  });
}
