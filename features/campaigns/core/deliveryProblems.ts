import type { DisplayStatus } from '@/core/displayStatus';
import type { BudgetHolder, Entity } from '@/core/entities';
import type { NeedsYouItem } from '@/core/needsYou';
import { CAMPAIGN_HOLD_TEXTS, describeNeedsYouItem } from '@/core/needsYouText';
import { describeRejection } from '@/core/rejectionReasons';

import { ENTITY_TYPE_LABELS } from './entityText';

export interface DeliveryProblem {
  kind: 'rejection' | 'hold' | 'notDelivering' | 'parentPaused';
  title: string;
  message: string;
}

interface EntityState {
  entity: Entity;
  ancestors: readonly BudgetHolder[];
  displayStatus: DisplayStatus;
}

function findRejection({ entity, displayStatus }: EntityState): DeliveryProblem | null {
  const isRejected = entity.type === 'ad' ? entity.reviewStatus === 'REJECTED' : displayStatus === 'REJECTED';
  if (!isRejected) return null;
  const { title, advice } = describeRejection(entity.type === 'ad' ? entity.rejectionReason : null);
  return { kind: 'rejection', title, message: advice };
}

/** `needsYouItems` supplies the account's holds, and a campaign's hold that Reddit reports only on its children. */
function findHold(
  { entity, displayStatus }: EntityState,
  needsYouItems: readonly NeedsYouItem[],
  locale: string,
): DeliveryProblem | null {
  const holdItem = needsYouItems.find(
    (item) =>
      item.kind === 'ACCOUNT_HOLD' ||
      (item.kind in CAMPAIGN_HOLD_TEXTS && entity.type === 'campaign' && item.entity.id === entity.id),
  );
  const isHeld = displayStatus === 'HELD_BILLING' || displayStatus === 'HELD_VERIFICATION';
  const ownText = isHeld ? CAMPAIGN_HOLD_TEXTS[displayStatus] : null;
  const text = holdItem ? describeNeedsYouItem(holdItem, locale, 'today') : ownText;
  return text && { kind: 'hold', title: text.summary, message: text.reason };
}

function findInactivity({ entity, ancestors, displayStatus }: EntityState): DeliveryProblem | null {
  const pausedAncestor = ancestors.find((ancestor) => ancestor.configuredStatus === 'PAUSED');
  const noun = ENTITY_TYPE_LABELS[entity.type].toLowerCase();
  if (displayStatus === 'PARENT_PAUSED' && pausedAncestor) {
    return {
      kind: 'parentPaused',
      title: `${ENTITY_TYPE_LABELS[pausedAncestor.type]} paused`,
      message: `This ${noun} can’t run while “${pausedAncestor.name}” is paused.`,
    };
  }
  if (displayStatus !== 'NOT_DELIVERING') return null;
  return {
    kind: 'notDelivering',
    title: 'Nothing is being shown',
    message: `This ${noun} is on, but Reddit isn’t delivering it. Reddit Ads has the cause.`,
  };
}

/** Returns an ad's rejection, then the first other cause that stops the entity from delivering. */
export function listDeliveryProblems(
  state: EntityState,
  needsYouItems: readonly NeedsYouItem[],
  locale: string,
): DeliveryProblem[] {
  return [findRejection(state), findHold(state, needsYouItems, locale) ?? findInactivity(state)].filter(
    (problem) => problem !== null,
  );
}
