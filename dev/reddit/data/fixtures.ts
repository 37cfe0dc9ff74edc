import { z } from 'zod';

import { floorToHour } from './time';

// Keys in snake_case are Reddit's own fields and reach the API unchanged. Keys in camelCase configure the simulator.

const instantSchema = z.iso.datetime({ offset: true });

export const recordSchema = z
  .strictObject({
    hour: instantSchema,
    spend: z.number().default(0),
    impressions: z.number().default(0),
    clicks: z.number().default(0),
    conversions: z.number().default(0),
    community: z.string().optional(),
  })
  .transform(({ hour, ...values }) => ({ hourMs: floorToHour(Date.parse(hour)), ...values }));

/** Parameters from which a record is computed for every hour in which the ad delivers. */
const deliverySchema = z.strictObject({
  dailySpendMicro: z.number(),
  /** `firstHour` spends exactly `dailySpendMicro` in the first hour of each account-local day. */
  shape: z.enum(['diurnal', 'businessHours', 'firstHour']),
  noiseStream: z.int(),
  cpcMicro: z.number(),
  clickRate: z.number(),
  conversionRate: z.number(),
  communities: z.array(z.string()),
  startMs: z.number(),
  endMs: z.number().optional(),
});

const historySchema = z
  .array(
    z.strictObject({
      changed_at: instantSchema,
      field_name: z.string(),
      before_value: z.string().nullable().default(null),
      after_value: z.string().nullable().default(null),
      reddit_username: z.string().nullish(),
    }),
  )
  .default([]);

const entitySchema = z.looseObject({
  id: z.string().optional(),
  configured_status: z.string().default('ACTIVE'),
  effective_status: z.string().nullish(),
  delivery_status: z.array(z.string()).nullish(),
  isUnlisted: z.boolean().default(false),
  history: historySchema,
});

/** On a campaign or ad group, these become the records of its first ad. */
const records = z.array(recordSchema).default([]);

export const adSchema = entitySchema.extend({
  records,
  headline: z.string().optional(),
  postType: z.enum(['IMAGE', 'VIDEO', 'CAROUSEL', 'TEXT']).default('IMAGE'),
  /** The post answers only on the deprecated `GET /posts/{id}`. */
  isLegacyPost: z.boolean().default(false),
  post_id: z.string().nullish(),
  delivery: deliverySchema.optional(),
});

export const adGroupSchema = entitySchema.extend({ records, ads: z.array(adSchema).default([]) });

const campaignSchema = entitySchema.extend({ records, adGroups: z.array(adGroupSchema).default([]) });

const accountSchema = z.looseObject({
  id: z.string().optional(),
  currency: z.string().default('USD'),
  time_zone_id: z.string().nullable().default('UTC'),
  /** The name of the business that owns the account, or with `isShared`, that another business shares it with. */
  business: z.string().default('Test business'),
  isShared: z.boolean().default(false),
  /** Names of further businesses of the login that the account is shared with. */
  sharedWith: z.array(z.string()).default([]),
  isFunded: z.boolean().default(true),
  campaigns: z.array(campaignSchema).default([]),
  history: historySchema,
});

export const loginSchema = z.strictObject({
  id: z.string(),
  username: z.string().optional(),
  isReadOnly: z.boolean().default(false),
  accounts: z.array(accountSchema).default([]),
});

export type RecordFixture = z.input<typeof recordSchema>;
export type AdFixture = z.input<typeof adSchema>;
export type AdGroupFixture = z.input<typeof adGroupSchema>;
export type CampaignFixture = z.input<typeof campaignSchema>;
export type AccountFixture = z.input<typeof accountSchema>;
export type LoginFixture = z.input<typeof loginSchema>;

export type HourlyRecord = z.output<typeof recordSchema>;
export type Delivery = z.output<typeof deliverySchema>;
export type ParsedHistory = z.output<typeof historySchema>;
export type EntityFields = z.output<typeof entitySchema>;
export type ParsedAd = z.output<typeof adSchema>;
export type ParsedAdGroup = z.output<typeof adGroupSchema>;
export type ParsedCampaign = z.output<typeof campaignSchema>;
export type ParsedAccount = z.output<typeof accountSchema>;
