import { z } from 'zod/v3';

import { NEARLY_SPENT_THRESHOLD_PCT } from '../budget';
import type { AccountStructure } from '../entities';
import { getNeedsYouItems } from '../needsYou';
import type { CheckedAccount, RejectionAlert } from './types';

export const rejectionBaselineSchema = z.object({
  /** Includes paused ads, so that turning one on does not make its rejection new. */
  rejectedAdIds: z.array(z.string()),
  /** The number of entities that no check has been able to read. */
  neverReadCount: z.number(),
});

export type RejectionBaseline = z.infer<typeof rejectionBaselineSchema>;

export function findNewRejections(checked: CheckedAccount, baseline: RejectionBaseline): RejectionAlert[] {
  // An entity that is readable for the first time can reveal an old rejection.
  if (checked.structure.unreadableCount < baseline.neverReadCount) return [];
  const knownAdIds = new Set(baseline.rejectedAdIds);
  return getNeedsYouItems(checked, NEARLY_SPENT_THRESHOLD_PCT)
    .filter((item) => item.kind === 'AD_REJECTED')
    .filter((item) => !knownAdIds.has(item.entity.id));
}

export function advanceRejectionBaseline(
  { flaggedAds, unreadableCount }: AccountStructure,
  baseline: RejectionBaseline | null,
): RejectionBaseline {
  const currentAdIds = flaggedAds.filter((ad) => ad.reviewStatus === 'REJECTED').map((ad) => ad.id);
  // An ad that is absent from an incomplete list can still be rejected.
  const retainedAdIds = baseline && unreadableCount > 0 ? baseline.rejectedAdIds : [];
  return {
    rejectedAdIds: [...new Set([...retainedAdIds, ...currentAdIds])],
    neverReadCount: Math.min(unreadableCount, baseline?.neverReadCount ?? unreadableCount),
  };
}
