import { addCalendarDays, getDayStartMs } from '../dates';
import { isExpectedToDeliver } from '../displayStatus';
import { compareSpendAtCutoff, getHourlyCutoffMs, sumHoursInSpan } from '../hourlySpend';
import { getNeedsYouItems } from '../needsYou';
import { groupRowsByCampaignId } from './campaignHours';
import type { BudgetAlert, CheckedAccount, JumpAlert } from './types';

/** An increase below this share of yesterday's whole spend is noise, such as 0.40 to 0.70 at 1 AM. */
const MIN_JUMP_SHARE_PCT = 10;

/** Returns the fullest budget first. */
export function findBudgetAlerts(checked: CheckedAccount, thresholdPct: number): BudgetAlert[] {
  return getNeedsYouItems(checked, thresholdPct).filter((item) => item.kind === 'BUDGET_NEARLY_SPENT');
}

export function findJumpAlerts(checked: CheckedAccount, thresholdPct: number): JumpAlert[] {
  const { account, accountDate, fetchedAtMs, hourlyRows, structure } = checked;
  const cutoffMs = getHourlyCutoffMs(hourlyRows, fetchedAtMs);
  const rowsByCampaignId = groupRowsByCampaignId(hourlyRows);
  const wholeYesterday = {
    startMs: getDayStartMs(addCalendarDays(accountDate, -1), account.timeZone),
    endMs: getDayStartMs(accountDate, account.timeZone),
  };

  return structure.campaigns.flatMap((campaign): JumpAlert[] => {
    const rows = rowsByCampaignId.get(campaign.id);
    if (!rows || !isExpectedToDeliver(campaign, [], fetchedAtMs)) return [];
    const { todayMicro, yesterdayMicro } = compareSpendAtCutoff(rows, cutoffMs, accountDate, account.timeZone);
    const increaseMicro = todayMicro - yesterdayMicro;
    const isJump =
      yesterdayMicro > 0 &&
      increaseMicro * 100 >= yesterdayMicro * thresholdPct &&
      increaseMicro * 100 >= sumHoursInSpan(rows, wholeYesterday).spendMicro * MIN_JUMP_SHARE_PCT;
    return isJump ? [{ kind: 'SPEND_JUMP', entity: campaign, todayMicro, yesterdayMicro }] : [];
  });
}
