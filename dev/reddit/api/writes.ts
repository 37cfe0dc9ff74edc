import { z } from 'zod';

import { getReportedStatus, listSubtree, serializeEntity } from '../data/entityStatus';
import type { Entity, EntityType } from '../data/model';
import { updateDeliveryIntervals } from '../data/records';
import { formatInstant } from '../data/time';
import { createFieldError, parseInput } from '../http/reply';
import type { ApiRequest } from './apiRequest';
import { getRequestedEntity } from './entities';

const MIN_DAILY_BUDGET_USD_MICRO = 5_000_000;
const MIN_CPM_BID_USD_MICRO = 3_500_000;
const MAX_CPM_BID_USD_MICRO = 100_000_000;

const amountSchema = z.int().positive();

const adChangesSchema = z.strictObject({
  name: z.string().optional(),
  configured_status: z.enum(['ACTIVE', 'PAUSED', 'ARCHIVED', 'DELETED']).optional(),
});
const adGroupChangesSchema = adChangesSchema.extend({
  goal_value: amountSchema.optional(),
  bid_value: amountSchema.optional(),
});
const campaignChangesSchema = adGroupChangesSchema.extend({ spend_cap: amountSchema.nullish() });

const CHANGES_SCHEMAS = { CAMPAIGN: campaignChangesSchema, AD_GROUP: adGroupChangesSchema, AD: adChangesSchema };

type Changes = z.output<typeof campaignChangesSchema>;

function validateAmounts({ type, fields, account }: Entity, changes: Changes): void {
  const { goal_value: budget, bid_value: bid, spend_cap: spendCap } = changes;
  const holdsBudget = (type === 'CAMPAIGN') === (fields.is_campaign_budget_optimization === true);
  if (!holdsBudget && (budget || bid)) {
    const holderName = type === 'CAMPAIGN' ? 'its ad groups' : 'its campaign';
    throw createFieldError(budget ? 'goal_value' : 'bid_value', `The budget and bid are set on ${holderName}.`);
  }
  if (bid && fields.bid_strategy === 'BIDLESS') {
    throw createFieldError('bid_value', 'A bid cannot be set with the lowest cost strategy.');
  }
  if (spendCap && fields.goal_type === 'LIFETIME_SPEND') {
    throw createFieldError('spend_cap', 'A spend cap cannot be combined with a lifetime campaign budget.');
  }
  // The limits in other currencies are unknown.
  if (account.fields.currency !== 'USD') return;
  if (budget && fields.goal_type === 'DAILY_SPEND' && budget < MIN_DAILY_BUDGET_USD_MICRO) {
    throw createFieldError('goal_value', 'Daily budget must be at least $5.00.');
  }
  if (bid && fields.bid_type === 'CPM' && (bid < MIN_CPM_BID_USD_MICRO || bid > MAX_CPM_BID_USD_MICRO)) {
    throw createFieldError('bid_value', 'CPM bid must be between $3.50 and $100.00.');
  }
}

function formatHistoryValue(value: unknown): string | null {
  return value === null ? null : String(value);
}

function applyChanges(entity: Entity, changes: Changes, { login, behavior, nowMs }: ApiRequest): void {
  if (changes.configured_status) {
    for (const item of listSubtree(entity)) {
      item.laggingStatus = { status: getReportedStatus(item, nowMs), untilMs: nowMs + behavior.effectiveStatusLagMs };
    }
  }
  for (const [fieldName, value] of Object.entries(changes)) {
    if (entity.fields[fieldName] === value) continue;
    entity.account.history.push({
      changedAtMs: nowMs,
      username: login.username,
      entity,
      fieldName,
      beforeValue: formatHistoryValue(entity.fields[fieldName]),
      afterValue: formatHistoryValue(value),
    });
  }
  Object.assign(entity.fields, changes, { modified_at: formatInstant(nowMs) });
  updateDeliveryIntervals(entity, nowMs);
}

export function updateEntity(type: EntityType, request: ApiRequest): object {
  const entity = getRequestedEntity(type, request);
  const { data: changes } = parseInput(z.strictObject({ data: CHANGES_SCHEMAS[type] }), request.body);
  validateAmounts(entity, changes);
  applyChanges(entity, changes, request);
  return { data: serializeEntity(entity, request.nowMs) };
}
