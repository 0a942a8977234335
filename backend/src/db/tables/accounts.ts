/** The tables of accounts. Every row that has a `userId` goes when that user does. */

import type { Appearance, Entitlement, PaidPlan, TargetType } from '@outage/contract';
import type { Generated } from 'kysely';

interface User {
  id: string;
  createdAt: Date;
  curator: Generated<boolean>;
  masterAlerts: Generated<boolean>;
  email: string;
  handle: string;
  /** Null for an account that only a reset link can open. */
  passwordHash: string | null;
  countryCode: string | null;
  theme: Generated<Appearance>;
  /** `HH:mm` in `timeZone`. */
  quietStart: string | null;
  quietEnd: string | null;
  timeZone: Generated<string>;
}

interface Token {
  userId: string;
  expiresAt: Date;
  tokenHash: string;
}

interface SignIn extends Token {
  /** Belongs to the sign-in, so that a device that signs out gets no more alerts. */
  pushToken: string | null;
}

/** How often an account or a network has tried an action in the current period. */
interface Attempt {
  expiresAt: Date;
  used: number;
  subjectHash: string;
  action: string;
}

interface SavedItem {
  userId: string;
  targetId: string;
  createdAt: Date;
  /** Null while the alert toggle is off. */
  alertEnabledAt: Date | null;
  targetType: TargetType;
}

interface AlertPause {
  userId: string;
  serviceId: string;
  expiresAt: Date;
}

interface WaitingAlert extends AlertPause {
  id: string;
  createdAt: Date;
  countryCode: string;
}

/** Binds a store purchase to one account, also after that account has moved to another. */
interface Purchase {
  userId: string;
  purchaseKey: string;
}

/** An account without a row is on Free. */
export interface EntitlementTable extends Purchase {
  expiresAt: Date;
  lastVerifiedAt: Date;
  plan: PaidPlan;
  source: Exclude<Entitlement['source'], 'none'>;
  receipt: string;
}

interface Comment {
  /** A version 7 UUID, so that ids sort by age. */
  id: string;
  targetId: string;
  userId: string;
  createdAt: Date;
  hidden: Generated<boolean>;
  body: string;
}

/** On a comment or on a report's note. */
interface Flag {
  userId: string;
  commentId: string | null;
  reportId: string | null;
  createdAt: Date;
  /** Overruled in review: it no longer counts, and its user cannot raise it again. */
  dismissed: Generated<boolean>;
}

interface Block {
  userId: string;
  authorId: string;
}

export interface AccountTables {
  users: User;
  signIns: SignIn;
  resetLinks: Token;
  attempts: Attempt;
  savedItems: SavedItem;
  alertPauses: AlertPause;
  alertOutbox: WaitingAlert;
  purchases: Purchase;
  entitlements: EntitlementTable;
  comments: Comment;
  flags: Flag;
  blocks: Block;
}
