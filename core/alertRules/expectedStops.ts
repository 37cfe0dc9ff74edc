import { getHolderMetrics, isBudgetNearlySpent } from '../budget';
import { DAY_MS } from '../dates';
import { isExpectedToDeliver } from '../displayStatus';
import type { Ad, AdGroup, BudgetHolder, Campaign, Entity } from '../entities';
import { getStopWindowStartMs } from './campaignHours';
import type { CheckedAccount } from './types';

/** Delivery ends slightly before a limit is reached. */
const SPENT_THRESHOLD_PCT = 95;

function listAdGroups({ structure }: CheckedAccount, campaign: Campaign): AdGroup[] {
  return structure.adGroups.filter((adGroup) => adGroup.campaignId === campaign.id);
}

export function listEnabledAdGroups(checked: CheckedAccount, campaign: Campaign): AdGroup[] {
  return listAdGroups(checked, campaign).filter((adGroup) => isExpectedToDeliver(adGroup, [], checked.fetchedAtMs));
}

function changedSince(entity: Entity, sinceMs: number, nowMs: number): boolean {
  const endsAtMs = entity.type === 'ad' ? null : entity.endsAtMs;
  return (entity.modifiedAtMs ?? 0) >= sinceMs || (endsAtMs !== null && endsAtMs >= sinceMs && endsAtMs <= nowMs);
}

/** Returns true when a pause, an end date or a recent edit among `siblings` accounts for a stop. */
function isStoppedByChange(checked: CheckedAccount, siblings: readonly Entity[]): boolean {
  const nowMs = checked.fetchedAtMs;
  const windowStartMs = getStopWindowStartMs(checked);
  const disabledSiblings = siblings.filter((entity) => !isExpectedToDeliver(entity, [], nowMs));
  return (
    (siblings.length > 0 && disabledSiblings.length === siblings.length) ||
    siblings.some((entity) => changedSince(entity, windowStartMs, nowMs)) ||
    // Yesterday's impressions can all belong to an entity that has been disabled since.
    disabledSiblings.some((entity) => changedSince(entity, windowStartMs - DAY_MS, nowMs))
  );
}

/** Covers every reason that needs no further request. */
export function isStopExpectedFromSettings(checked: CheckedAccount, campaign: Campaign): boolean {
  const holders = [campaign, ...listEnabledAdGroups(checked, campaign)];
  const hasSpentDailyBudget = (holder: BudgetHolder): boolean =>
    isBudgetNearlySpent(
      getHolderMetrics(holder, checked.todayMetrics).spendMicro,
      holder.dailyBudgetMicro ?? 0,
      SPENT_THRESHOLD_PCT,
    );
  return (
    holders.some((holder) => holder.hasSchedule || hasSpentDailyBudget(holder)) ||
    isStoppedByChange(checked, [campaign]) ||
    isStoppedByChange(checked, listAdGroups(checked, campaign))
  );
}

/** `ads` are those of the campaign's enabled ad groups. */
export function isStopExpectedFromAds(checked: CheckedAccount, ads: readonly Ad[]): boolean {
  return isStoppedByChange(checked, ads);
}

/** Returns the lifetime budget or the spend cap, or null when `holder` has neither. */
export function getLifetimeLimitMicro(holder: BudgetHolder): number | null {
  return holder.lifetimeBudgetMicro ?? (holder.type === 'campaign' ? holder.spendCapMicro : null);
}

export function hasSpentLifetimeLimit(holder: BudgetHolder, lifetimeSpendMicro: number): boolean {
  return isBudgetNearlySpent(lifetimeSpendMicro, getLifetimeLimitMicro(holder) ?? 0, SPENT_THRESHOLD_PCT);
}
