import type { DateWindow } from './dates';
import type {
  Ad,
  AdAccount,
  AdCreative,
  AdGroup,
  Business,
  Campaign,
  Entity,
  EntityChanges,
  EntityRef,
} from './entities';
import type { Metrics } from './metrics';

export interface ReadOptions {
  signal?: AbortSignal;
  /** A `background` read yields to `visible` ones and leaves part of each quota unused. Defaults to `visible`. */
  priority?: 'visible' | 'background';
}

export interface WriteOptions {
  /** Aborting it cancels every attempt that has not been sent. A request already in flight still completes. */
  sendSignal: AbortSignal;
}

export interface EntityList<Item> {
  items: Item[];
  /** The number of records that failed validation and are absent from `items`. */
  unreadableCount: number;
}

export interface AccountDirectory {
  businesses: Business[];
  /** Owned and shared accounts, each once. */
  accounts: AdAccount[];
  unreadableCount: number;
}

export type ReportBreakdown = 'campaign' | 'adGroup' | 'ad' | 'date' | 'hour' | 'community';

export interface ReportQuery {
  /** Account-local dates, both inclusive. The result holds nothing from outside the window. */
  window: DateWindow;
  /** At most two, or three when one of them is `date` or `hour`. */
  breakdowns: ReportBreakdown[];
  /** Limits the rows to one entity. Its type must be one of `breakdowns`. */
  entity?: EntityRef;
}

/**
 * A key is present when its breakdown was requested and Reddit supplied a value. Several rows can have the same keys,
 * so callers always sum them. Ids of archived and unlisted entities occur.
 */
export interface ReportRow extends Metrics {
  campaignId?: string;
  adGroupId?: string;
  adId?: string;
  date?: string;
  hourStartMs?: number;
  community?: string;
}

export interface HistoryEntry {
  changedAtMs: number;
  actorName: string | null;
  /** Null when the subject is the account or an object that the app does not show. */
  entity: EntityRef | null;
  entityName: string | null;
  /** Reddit's field name, such as `goal_value`. The set is open. */
  fieldName: string;
  /** Reddit's text, without a unit. */
  oldValue: string | null;
  newValue: string | null;
}

export interface HistoryQuery {
  sinceMs: number;
  /** Limits the entries to this entity and its descendants. */
  entity?: EntityRef;
}

/** `deferred` means that no request was sent, because the funding quota is low. */
export type FundingStatus = 'servable' | 'missing' | 'deferred';

/** Every method rejects with a `RequestError`. A paged result is complete, or the method rejects. */
export interface AdsApi {
  fetchUsername(options?: ReadOptions): Promise<string | null>;
  fetchAccountDirectory(options?: ReadOptions): Promise<AccountDirectory>;
  fetchAccountRestriction(accountId: string, options?: ReadOptions): Promise<AdAccount['restriction']>;
  fetchFundingStatus(accountId: string, options?: ReadOptions): Promise<FundingStatus>;
  fetchCampaigns(accountId: string, options?: ReadOptions): Promise<EntityList<Campaign>>;
  fetchAdGroups(accountId: string, options?: ReadOptions): Promise<EntityList<AdGroup>>;
  /** Returns the rejected and held ads of the whole account. */
  fetchFlaggedAds(accountId: string, options?: ReadOptions): Promise<EntityList<Ad>>;
  fetchAds(accountId: string, adGroupId: string, options?: ReadOptions): Promise<EntityList<Ad>>;
  /** Rejects with `notFound` when the entity is archived, deleted, or not in `accountId`. */
  fetchEntity(accountId: string, entity: EntityRef, options?: ReadOptions): Promise<Entity>;
  /** Returns null when the post does not exist. */
  fetchCreative(postId: string, options?: ReadOptions): Promise<AdCreative | null>;
  fetchReport(account: AdAccount, query: ReportQuery, options?: ReadOptions): Promise<ReportRow[]>;
  /** Returns the newest entry first. */
  fetchHistory(accountId: string, query: HistoryQuery, options?: ReadOptions): Promise<EntityList<HistoryEntry>>;
  /** Sends only `changes`, never repeats a request that Reddit may have applied, and returns the updated entity. */
  updateEntity(accountId: string, entity: EntityRef, changes: EntityChanges, options: WriteOptions): Promise<Entity>;
}

export interface AccessTokenProvider {
  getAccessToken(): Promise<string>;
  /** Returns a token that replaces `rejectedToken`. Concurrent callers share one refresh. */
  replaceAccessToken(rejectedToken: string): Promise<string>;
}
