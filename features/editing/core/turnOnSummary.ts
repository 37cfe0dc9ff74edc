import { hasBudget } from '@/core/budget';
import { getDisplayStatus, isExpectedToDeliver } from '@/core/displayStatus';
import type { AccountStructure, AdGroup, BudgetHolder, Campaign, Entity } from '@/core/entities';
import type { Formatters } from '@/core/formatters';

import { ENTITY_NOUNS, getFieldLabel } from './amountFields';

const BUDGET_FIELDS = ['dailyBudgetMicro', 'lifetimeBudgetMicro'] as const;

export interface SummaryRow {
  label: string;
  value: string;
}

interface TurnOnSubject {
  entity: Entity;
  ancestors: readonly BudgetHolder[];
  structure: AccountStructure;
}

function listDeliverableAdGroups(campaign: Campaign, structure: AccountStructure, nowMs: number): AdGroup[] {
  return structure.adGroups.filter(
    (adGroup) => adGroup.campaignId === campaign.id && isExpectedToDeliver(adGroup, [], nowMs),
  );
}

function listHolderRows(entity: Entity, holder: BudgetHolder, formatters: Formatters): SummaryRow[] {
  const ownerSuffix = holder === entity ? '' : ` of its ${ENTITY_NOUNS[holder.type]}`;
  return BUDGET_FIELDS.filter((field) => holder[field] !== null).map((field) => ({
    label: getFieldLabel(holder, field) + ownerSuffix,
    value: formatters.formatMoney(holder[field]),
  }));
}

function listAdGroupRows(adGroups: AdGroup[], isListIncomplete: boolean, formatters: Formatters): SummaryRow[] {
  return BUDGET_FIELDS.flatMap((field) => {
    const holders = adGroups.filter((adGroup) => adGroup[field] !== null);
    const [firstHolder] = holders;
    if (!firstHolder) return [];
    const totalText = formatters.formatMoney(holders.reduce((total, holder) => total + (holder[field] ?? 0), 0));
    const countText = formatters.formatCountedNoun(holders.length, 'ad group');
    return {
      label: getFieldLabel(firstHolder, field) + (holders.length > 1 ? 's' : ''),
      value: `${isListIncomplete ? 'At least ' : ''}${totalText} in ${countText}`,
    };
  });
}

/** Lists the budgets from which `entity` will spend once it is on. */
export function listBudgetRows(subject: TurnOnSubject, nowMs: number, formatters: Formatters): SummaryRow[] {
  const { entity, ancestors, structure } = subject;
  const holder = (entity.type === 'ad' ? ancestors : [entity, ...ancestors]).find(hasBudget);
  const holderRows = holder ? listHolderRows(entity, holder, formatters) : [];
  if (entity.type !== 'campaign') return holderRows;

  const adGroups = listDeliverableAdGroups(entity, structure, nowMs);
  const budgetRows = holder ? holderRows : listAdGroupRows(adGroups, structure.unreadableCount > 0, formatters);
  if (entity.spendCapMicro === null) return budgetRows;
  return [
    ...budgetRows,
    { label: getFieldLabel(entity, 'spendCapMicro'), value: formatters.formatMoney(entity.spendCapMicro) },
  ];
}

/** Explains what will keep `entity` from running once it is on, or returns null. */
export function describeDeliveryBlocker({ entity, ancestors, structure }: TurnOnSubject, nowMs: number): string | null {
  const status = getDisplayStatus({ ...entity, configuredStatus: 'ACTIVE' }, ancestors, nowMs);
  if (status === 'REJECTED') return 'Reddit rejected it. It can run once it passes review.';
  if (status === 'COMPLETED') return 'Its schedule has ended. Set a later end date on Reddit Ads.';
  if (status === 'PARENT_PAUSED') {
    const parentTexts = ancestors
      .filter((ancestor) => ancestor.configuredStatus === 'PAUSED')
      .map((ancestor) => `${ENTITY_NOUNS[ancestor.type]} “${ancestor.name}”`);
    const predicate =
      parentTexts.length > 1 ? 'are paused. It starts when they are' : 'is paused. It starts when that is';
    return `Its ${parentTexts.join(' and ')} ${predicate} on too.`;
  }
  const hasNoDeliverableAdGroup =
    entity.type === 'campaign' &&
    structure.unreadableCount === 0 &&
    listDeliverableAdGroups(entity, structure, nowMs).length === 0;
  return hasNoDeliverableAdGroup ? 'None of its ad groups can run. It starts when one of them is on.' : null;
}
