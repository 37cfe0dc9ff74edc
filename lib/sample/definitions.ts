import type { AdCreative, BidType } from '@/core/entities';

export type Illustration = 'beans' | 'book' | 'chart' | 'cup' | 'gift' | 'glass' | 'keyboard';

export interface AdDefinition {
  name: string;
  headline: string;
  /** Defaults to `IMAGE`. */
  format?: AdCreative['format'];
  illustration?: Illustration;
  rejectionReason?: string;
}

/** Amounts in every definition are in currency units. */
export interface BudgetDefinition {
  dailyBudget?: number;
  lifetimeBudget?: number;
  bid?: number;
  /** Defaults to `CPC`. */
  bidType?: BidType;
}

export interface AdGroupDefinition extends BudgetDefinition {
  name: string;
  /** A day's spend varies by up to 30% around this amount. */
  typicalDailySpend: number;
  /** Replaces the spend of today and of each later day, at any time of day. */
  fixedSpendToday?: number;
  communities: string[];
  ads: AdDefinition[];
}

export interface CampaignDefinition extends BudgetDefinition {
  name: string;
  objective: string;
  createdDaysAgo: number;
  /** A campaign that was paused on its creation date has no impressions. */
  pausedDaysAgo?: number;
  hold?: 'HELD_BILLING' | 'HELD_VERIFICATION';
  spendCap?: number;
  adGroups: AdGroupDefinition[];
}

export interface AccountDefinition {
  name: string;
  businessName: string;
  currency: string;
  /** Defaults to the time zone of the phone. */
  timeZone?: string;
  campaigns: CampaignDefinition[];
}
