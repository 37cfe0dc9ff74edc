import { z } from 'zod/v3';

import { NEARLY_SPENT_THRESHOLD_PCT } from '../budget';
import { DAY_MS, HOUR_MS } from '../dates';
import { getDisplayStatus, isExpectedToDeliver } from '../displayStatus';
import type { Campaign } from '../entities';
import { sumHoursInSpan } from '../hourlySpend';
import { getNeedsYouItems } from '../needsYou';
import { getStopWindowStartMs, groupRowsByCampaignId, STOP_HOUR_COUNT } from './campaignHours';
import type { CheckedAccount, StopAlert, StopCause } from './types';

const MIN_YESTERDAY_IMPRESSIONS = 100;

const campaignBaselineSchema = z.object({
  /** Only a campaign that was running can stop. */
  isRunning: z.boolean(),
  /** True from a stop until impressions resume, so that their absence is not reported a second time. */
  isStopped: z.boolean(),
});

/** By campaign id. */
export const stopBaselineSchema = z.record(z.string(), campaignBaselineSchema);

export type StopBaseline = z.infer<typeof stopBaselineSchema>;

/** `expected`: the advertiser's own settings explain it. `unknown`: the data to decide that is incomplete. */
export type StopVerdict = 'confirmed' | 'expected' | 'unknown';

export interface CampaignDelivery {
  campaign: Campaign;
  isRunning: boolean;
  hasRecentImpressions: boolean;
  cause: StopCause | null;
}

export function listCampaignDeliveries(checked: CheckedAccount): CampaignDelivery[] {
  const { fetchedAtMs, hourlyRows, structure } = checked;
  const rowsByCampaignId = groupRowsByCampaignId(hourlyRows);
  const startMs = getStopWindowStartMs(checked);
  const yesterdaySpan = { startMs: startMs - DAY_MS, endMs: startMs - DAY_MS + STOP_HOUR_COUNT * HOUR_MS };
  const items = getNeedsYouItems(checked, NEARLY_SPENT_THRESHOLD_PCT);
  const accountHold = items.find((item) => item.kind === 'ACCOUNT_HOLD');
  const holdsByCampaignId = new Map(
    items.flatMap((item) =>
      item.kind === 'HELD_BILLING' || item.kind === 'HELD_VERIFICATION' ? [[item.entity.id, item] as const] : [],
    ),
  );

  return structure.campaigns.map((campaign) => {
    const rows = rowsByCampaignId.get(campaign.id) ?? [];
    const status = getDisplayStatus(campaign, [], fetchedAtMs);
    const hold = accountHold ?? holdsByCampaignId.get(campaign.id);
    const hasRecentImpressions = sumHoursInSpan(rows, { startMs, endMs: Infinity }).impressions > 0;

    function findCause(): StopCause | null {
      if (!isExpectedToDeliver(campaign, [], fetchedAtMs)) return null;
      if (hold) return { type: 'hold', item: hold };
      if (status === 'NOT_DELIVERING') return { type: 'notDelivering' };
      if (status !== 'RUNNING' || hasRecentImpressions) return null;
      const yesterdayImpressions = sumHoursInSpan(rows, yesterdaySpan).impressions;
      return yesterdayImpressions >= MIN_YESTERDAY_IMPRESSIONS ? { type: 'noImpressions', yesterdayImpressions } : null;
    }

    return { campaign, isRunning: status === 'RUNNING' && !hold, hasRecentImpressions, cause: findCause() };
  });
}

/** Returns the stops that began after `baseline`. Each still needs a `StopVerdict`. */
export function findNewStops(deliveries: readonly CampaignDelivery[], baseline: StopBaseline): StopAlert[] {
  return deliveries.flatMap(({ campaign, cause }): StopAlert[] => {
    const previous = baseline[campaign.id];
    if (!cause || !previous?.isRunning || (cause.type === 'noImpressions' && previous.isStopped)) return [];
    return [{ kind: 'STOPPED_DELIVERING', entity: campaign, cause }];
  });
}

export function advanceStopBaseline(
  { structure, fundingStatus }: CheckedAccount,
  deliveries: readonly CampaignDelivery[],
  baseline: StopBaseline,
  verdictsByCampaignId: ReadonlyMap<string, StopVerdict>,
): StopBaseline {
  const hasUnreadableEntities = structure.unreadableCount > 0;
  const nextBaseline = hasUnreadableEntities ? { ...baseline } : {};

  for (const { campaign, isRunning, hasRecentImpressions, cause } of deliveries) {
    const previous = baseline[campaign.id] ?? { isRunning: false, isStopped: false };
    const verdict = verdictsByCampaignId.get(campaign.id);
    // A hold can be hidden in an unread funding status or an unreadable child, so neither proves that it was lifted.
    const canHideHold = fundingStatus === 'deferred' || (hasUnreadableEntities && previous.isStopped);
    const remainsStopped = previous.isStopped && !hasRecentImpressions;
    nextBaseline[campaign.id] =
      verdict === 'unknown'
        ? previous
        : {
            isRunning: isRunning && (previous.isRunning || !canHideHold),
            isStopped: remainsStopped || (cause !== null && verdict !== 'expected'),
          };
  }
  return nextBaseline;
}
