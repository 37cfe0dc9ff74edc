import type { ReportRow } from '../adsApi';
import type { Campaign } from '../entities';
import type { SpendComparison } from '../hourlySpend';
import type { AccountState, NeedsYouItem } from '../needsYou';

export interface CheckedAccount extends AccountState {
  accountDate: string;
  /** Yesterday's and today's rows, each with `campaignId` and `hourStartMs`. */
  hourlyRows: ReportRow[];
}

export type BudgetAlert = Extract<NeedsYouItem, { kind: 'BUDGET_NEARLY_SPENT' }>;
export type RejectionAlert = Extract<NeedsYouItem, { kind: 'AD_REJECTED' }>;

export interface JumpAlert extends SpendComparison {
  kind: 'SPEND_JUMP';
  entity: Campaign;
}

export type StopCause =
  | { type: 'hold'; item: NeedsYouItem }
  | { type: 'notDelivering' }
  /** `yesterdayImpressions` is a lower bound when the compared hours start before yesterday's midnight. */
  | { type: 'noImpressions'; yesterdayImpressions: number };

export interface StopAlert {
  kind: 'STOPPED_DELIVERING';
  entity: Campaign;
  cause: StopCause;
}

export type Alert = BudgetAlert | RejectionAlert | JumpAlert | StopAlert;
