import { z } from 'zod/v3';

import type { Ad, AdGroup, BidType, BudgetHolder, Campaign, Entity, EntityType } from '@/core/entities';
import type { Schema } from '@/core/parseJson';

import { getConfiguredStatus, getEffectiveStatus, getReviewStatus, isRemoved } from './entityStatus';
import { idSchema, optionalInstantSchema, optionalTextSchema } from './fieldSchemas';

export type EntityOfType<Type extends EntityType> = Extract<Entity, { type: Type }>;

export interface EntityRecord<Item extends Entity> {
  /** Its `accountId` is empty when Reddit sent none. */
  entity: Item;
  /** True for an archived or deleted entity. */
  isRemoved: boolean;
}

/** Zero means that the amount is not set. */
const amountSchema = z
  .number()
  .nonnegative()
  .nullish()
  .transform((amountMicro) => amountMicro || null);

const commonSchema = z.object({
  id: idSchema,
  ad_account_id: optionalTextSchema,
  name: optionalTextSchema,
  configured_status: z.string().nullish(),
  effective_status: z.string().nullish(),
  delivery_status: z.array(z.string().nullable()).nullish(),
  created_at: optionalInstantSchema,
  modified_at: optionalInstantSchema,
});

const budgetHolderSchema = commonSchema.extend({
  is_campaign_budget_optimization: z.boolean().nullish(),
  goal_type: z.string().nullish(),
  goal_value: amountSchema,
  bid_strategy: z.string().nullish(),
  bid_type: z.string().nullish(),
  bid_value: amountSchema,
  start_time: optionalInstantSchema,
  end_time: optionalInstantSchema,
  schedule: z.array(z.unknown()).nullish(),
});

type CommonFields = Omit<Entity, 'type'>;
type BudgetFields = Omit<BudgetHolder, keyof Entity>;

function getCommonFields(fields: z.infer<typeof commonSchema>, fallbackName: string): CommonFields {
  return {
    id: fields.id,
    accountId: fields.ad_account_id ?? '',
    name: fields.name ?? fallbackName,
    configuredStatus: getConfiguredStatus(fields),
    effectiveStatus: getEffectiveStatus(fields),
    createdAtMs: fields.created_at,
    modifiedAtMs: fields.modified_at,
  };
}

function getBidType(code: string | null | undefined): BidType {
  if (code === 'CPC' || code === 'CPM') return code;
  return code?.startsWith('CPV') ? 'CPV' : 'UNKNOWN';
}

function getBudgetFields(fields: z.infer<typeof budgetHolderSchema>, holdsBudget: boolean): BudgetFields {
  return {
    dailyBudgetMicro: holdsBudget && fields.goal_type === 'DAILY_SPEND' ? fields.goal_value : null,
    lifetimeBudgetMicro: holdsBudget && fields.goal_type === 'LIFETIME_SPEND' ? fields.goal_value : null,
    bidMicro: holdsBudget && fields.bid_strategy !== 'BIDLESS' ? fields.bid_value : null,
    bidType: getBidType(fields.bid_type),
    startsAtMs: fields.start_time,
    endsAtMs: fields.end_time,
    hasSchedule: Boolean(fields.schedule?.length),
  };
}

const campaignSchema = budgetHolderSchema
  .extend({ objective: optionalTextSchema, spend_cap: amountSchema })
  .transform((fields): EntityRecord<Campaign> => ({
    isRemoved: isRemoved(fields),
    entity: {
      type: 'campaign',
      ...getCommonFields(fields, 'Untitled campaign'),
      ...getBudgetFields(fields, fields.is_campaign_budget_optimization !== false),
      objective: fields.objective,
      spendCapMicro: fields.spend_cap,
    },
  }));

const adGroupSchema = budgetHolderSchema
  .extend({ campaign_id: idSchema })
  .transform((fields): EntityRecord<AdGroup> => ({
    isRemoved: isRemoved(fields),
    entity: {
      type: 'adGroup',
      ...getCommonFields(fields, 'Untitled ad group'),
      ...getBudgetFields(fields, fields.is_campaign_budget_optimization !== true),
      campaignId: fields.campaign_id,
    },
  }));

const adSchema = commonSchema
  .extend({
    campaign_id: idSchema,
    ad_group_id: idSchema,
    rejection_reason: optionalTextSchema,
    post_id: optionalTextSchema,
  })
  .transform((fields): EntityRecord<Ad> => {
    const reviewStatus = getReviewStatus(fields, fields.rejection_reason);
    return {
      isRemoved: isRemoved(fields),
      entity: {
        type: 'ad',
        ...getCommonFields(fields, 'Untitled ad'),
        campaignId: fields.campaign_id,
        adGroupId: fields.ad_group_id,
        reviewStatus,
        rejectionReason: reviewStatus === 'REJECTED' ? fields.rejection_reason : null,
        postId: fields.post_id,
      },
    };
  });

export const ENTITY_SCHEMAS: { [Type in EntityType]: Schema<EntityRecord<EntityOfType<Type>>> } = {
  campaign: campaignSchema,
  adGroup: adGroupSchema,
  ad: adSchema,
};
