import type { Delivery, HourlyRecord, ParsedAd } from './fixtures';

export type JsonObject = Record<string, unknown>;

export type EntityType = 'CAMPAIGN' | 'AD_GROUP' | 'AD';

export interface ComputedStatus {
  effective_status: string | null;
  delivery_status: string[] | null;
}

export interface Entity {
  id: string;
  type: EntityType;
  account: Account;
  parent: Entity | null;
  children: Entity[];
  /** Reddit's fields, except those of `ComputedStatus`. */
  fields: JsonObject;
  isUnlisted: boolean;
  /** Replaces the derived status while `isSwitchedOn(entity)` equals `wasSwitchedOn`. */
  statusOverride: { status: Partial<ComputedStatus>; wasSwitchedOn: boolean } | null;
  /** The status from before a write, which is reported until `untilMs`. */
  laggingStatus: { status: ComputedStatus; untilMs: number } | null;
}

interface Interval {
  startMs: number;
  endMs: number;
}

export interface Ad extends Entity {
  campaign: Entity;
  adGroup: Entity;
  records: HourlyRecord[];
  delivery: Delivery | undefined;
  /** The periods in which `delivery` produces records, in order. An open one ends at Infinity. */
  deliveryIntervals: Interval[];
}

export interface Post {
  id: string;
  type: ParsedAd['postType'];
  headline: string;
  isLegacy: boolean;
  thumbnailIndex: number;
}

export interface HistoryEntry {
  changedAtMs: number;
  username: string | null;
  /** Null when the account itself changed. */
  entity: Entity | null;
  fieldName: string;
  beforeValue: string | null;
  afterValue: string | null;
}

export interface Account {
  id: string;
  fields: JsonObject & { currency: string; time_zone_id: string | null };
  /** The businesses of the login that own the account or have it shared with them. */
  visibleBusinessIds: string[];
  isFunded: boolean;
  entities: Record<EntityType, Entity[]>;
  ads: Ad[];
  history: HistoryEntry[];
}

export interface Business {
  id: string;
  name: string;
}

export interface Login {
  id: string;
  username: string;
  redditUserId: string;
  isReadOnly: boolean;
  /** The default `created_at` of everything that the login holds. */
  createdAt: string;
  businesses: Business[];
  accounts: Map<string, Account>;
  entities: Map<string, Entity>;
  posts: Map<string, Post>;
  createId(): string;
}
