import pMap from 'p-map';

import {
  getLifetimeLimitMicro,
  hasSpentLifetimeLimit,
  isStopExpectedFromAds,
  isStopExpectedFromSettings,
  listEnabledAdGroups,
} from '@/core/alertRules/expectedStops';
import type { StopVerdict } from '@/core/alertRules/stops';
import type { CheckedAccount, StopAlert } from '@/core/alertRules/types';
import type { Campaign } from '@/core/entities';
import { assertNotAborted } from '@/core/requestError';
import type { QuerySettings } from '@/lib/queries/createQuery';
import { createAdListQuery } from '@/lib/queries/entityQueries';
import { createLifetimeSpendQuery } from '@/lib/queries/reportQueries';
import type { Runtime } from '@/lib/runtime/runtime';

const QUERY_SETTINGS: QuerySettings = { maxAgeMs: 0, priority: 'background' };
const CONCURRENT_REQUEST_COUNT = 4;

/** A snapshot holds neither the ads that passed review nor lifetime spend, so a suspected stop requests them. */
async function fetchDetailedVerdict(
  runtime: Runtime,
  checked: CheckedAccount,
  campaign: Campaign,
  signal: AbortSignal,
): Promise<StopVerdict> {
  const { queryClient } = runtime;
  const adGroups = listEnabledAdGroups(checked, campaign);
  const adLists = await pMap(
    adGroups,
    async ({ id }) => {
      assertNotAborted(signal);
      return (await queryClient.fetchQuery(createAdListQuery(runtime, checked.account, id, QUERY_SETTINGS))).value;
    },
    { concurrency: CONCURRENT_REQUEST_COUNT },
  );
  if (adLists.some((list) => list.unreadableCount > 0)) return 'unknown';
  const ads = adLists.flatMap((list) => list.items);
  if (isStopExpectedFromAds(checked, ads)) return 'expected';

  for (const holder of [campaign, ...adGroups].filter((entity) => getLifetimeLimitMicro(entity) !== null)) {
    assertNotAborted(signal);
    const query = createLifetimeSpendQuery(runtime, checked.account, holder, QUERY_SETTINGS);
    if (hasSpentLifetimeLimit(holder, (await queryClient.fetchQuery(query)).value.spendMicro)) return 'expected';
  }
  return 'confirmed';
}

/** A failed request gives `unknown`, which leaves the stop to the next check and lets the other alerts through. */
export async function fetchStopVerdict(
  runtime: Runtime,
  checked: CheckedAccount,
  { entity, cause }: StopAlert,
  signal: AbortSignal,
): Promise<StopVerdict> {
  if (cause.type === 'hold') return 'confirmed';
  if (isStopExpectedFromSettings(checked, entity)) return 'expected';
  if (checked.structure.unreadableCount > 0) return 'unknown';
  const [result] = await Promise.allSettled([fetchDetailedVerdict(runtime, checked, entity, signal)]);
  return result.status === 'fulfilled' ? result.value : 'unknown';
}
