export interface Business {
  id: string;
  name: string;
}

export interface AdAccount {
  id: string;
  /** The business under which the login sees the account. For a shared account this is not its owner. */
  businessId: string;
  name: string;
  /** ISO 4217 code. */
  currency: string;
  /** IANA name. It defines "today" for every figure of the account. */
  timeZone: string;
  restriction: AccountRestriction | null;
}

export type AccountRestriction = 'HELD_VERIFICATION' | 'SUSPENDED';

export type EntityType = 'campaign' | 'adGroup' | 'ad';

export interface EntityRef {
  type: EntityType;
  id: string;
}

/** The position of the on/off switch. Archived and deleted entities never leave the `AdsApi`. */
export type ConfiguredStatus = 'ACTIVE' | 'PAUSED';

/** The state that Reddit computed. It lags a write by minutes. `PAUSED` includes a paused parent. */
export type EffectiveStatus =
  | 'ACTIVE'
  | 'PAUSED'
  | 'HELD_BILLING'
  | 'HELD_VERIFICATION'
  | 'COMPLETED'
  | 'NOT_DELIVERING'
  | 'IN_REVIEW'
  | 'REJECTED'
  | 'UNKNOWN';

export type BidType = 'CPC' | 'CPM' | 'CPV' | 'UNKNOWN';

interface EntityBase {
  id: string;
  accountId: string;
  name: string;
  configuredStatus: ConfiguredStatus;
  effectiveStatus: EffectiveStatus;
  createdAtMs: number | null;
  modifiedAtMs: number | null;
}

/** At most one budget is non-null. A null budget or bid means that the entity does not hold it. */
interface BudgetHolderBase extends EntityBase {
  dailyBudgetMicro: number | null;
  lifetimeBudgetMicro: number | null;
  bidMicro: number | null;
  bidType: BidType;
  startsAtMs: number | null;
  endsAtMs: number | null;
  /** True when a weekly schedule limits delivery. The entity stays `ACTIVE` outside the scheduled hours. */
  hasSchedule: boolean;
}

export interface Campaign extends BudgetHolderBase {
  type: 'campaign';
  /** Reddit's code, such as `CONVERSIONS`. The set is open. */
  objective: string | null;
  spendCapMicro: number | null;
}

export interface AdGroup extends BudgetHolderBase {
  type: 'adGroup';
  campaignId: string;
}

export type ReviewStatus = 'PENDING' | 'APPROVED' | 'REJECTED';

export interface Ad extends EntityBase {
  type: 'ad';
  campaignId: string;
  adGroupId: string;
  reviewStatus: ReviewStatus;
  /** Reddit's code. The set is open. */
  rejectionReason: string | null;
  postId: string | null;
}

export type BudgetHolder = Campaign | AdGroup;
export type Entity = Campaign | AdGroup | Ad;

export interface AdCreative {
  headline: string | null;
  format: 'IMAGE' | 'VIDEO' | 'CAROUSEL' | 'TEXT' | 'UNKNOWN';
  /** A URL, or the module id of a bundled image in sample mode. */
  thumbnail: string | number | null;
}

/** The fields that a write can change. A `spendCapMicro` of null removes the cap. */
export interface EntityChanges {
  configuredStatus?: ConfiguredStatus;
  dailyBudgetMicro?: number;
  lifetimeBudgetMicro?: number;
  bidMicro?: number;
  spendCapMicro?: number | null;
}

export type AmountField = Exclude<keyof EntityChanges, 'configuredStatus'>;

/** The visible entities of one account. A child of an archived or deleted parent is excluded. */
export interface AccountStructure {
  restriction: AccountRestriction | null;
  campaigns: Campaign[];
  adGroups: AdGroup[];
  /** Only the ads that are rejected or held. */
  flaggedAds: Ad[];
  /** The number of entities that failed validation. Above zero, the lists are incomplete. */
  unreadableCount: number;
}
