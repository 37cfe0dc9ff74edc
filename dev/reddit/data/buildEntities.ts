import { assignFields } from './entityStatus';
import {
  adGroupSchema,
  adSchema,
  type EntityFields,
  type ParsedAd,
  type ParsedAdGroup,
  type ParsedCampaign,
  type ParsedHistory,
} from './fixtures';
import type { Account, Ad, Entity, EntityType, HistoryEntry, JsonObject, Login } from './model';

const DEFAULT_NAMES = { CAMPAIGN: 'Campaign', AD_GROUP: 'Ad group', AD: 'Ad' };

const NO_BUDGET = { goal_type: null, goal_value: null, bid_strategy: null, bid_type: null, bid_value: null };
const NO_SCHEDULE = { start_time: null, end_time: null, schedule: null };

export function convertHistory(history: ParsedHistory, login: Login, entity: Entity | null): HistoryEntry[] {
  return history.map((entry) => ({
    changedAtMs: Date.parse(entry.changed_at),
    username: entry.reddit_username === undefined ? login.username : entry.reddit_username,
    entity,
    fieldName: entry.field_name,
    beforeValue: entry.before_value,
    afterValue: entry.after_value,
  }));
}

function buildEntity(
  login: Login,
  position: { type: EntityType; account: Account; parent: Entity | null },
  defaultFields: JsonObject,
  { id = login.createId(), isUnlisted, history, ...fields }: EntityFields,
): Entity {
  if (login.entities.has(id)) throw new RangeError(`id must be unique within login ${login.id}, received ${id} twice`);
  const { type, account, parent } = position;
  const createdAt = fields.created_at ?? parent?.fields.created_at ?? login.createdAt;
  const entity: Entity = {
    ...position,
    id,
    children: [],
    fields: {
      id,
      ad_account_id: account.id,
      name: `${DEFAULT_NAMES[type]} ${account.entities[type].length + 1}`,
      created_at: createdAt,
      modified_at: history.at(-1)?.changed_at ?? createdAt,
      ...defaultFields,
    },
    isUnlisted,
    statusOverride: null,
    laggingStatus: null,
  };
  assignFields(entity, fields);
  login.entities.set(id, entity);
  parent?.children.push(entity);
  account.entities[type].push(entity);
  account.history.push(...convertHistory(history, login, entity));
  return entity;
}

function buildAd(login: Login, campaign: Entity, adGroup: Entity, fixture: ParsedAd): Ad {
  const { account } = campaign;
  const { headline, postType, isLegacyPost, delivery, records, ...entityFixture } = fixture;
  const postId = fixture.post_id === undefined ? `t3_${BigInt(login.createId()).toString(36)}` : fixture.post_id;
  const defaultFields = {
    type: 'UNSPECIFIED',
    campaign_id: campaign.id,
    ad_group_id: adGroup.id,
    campaign_objective_type: campaign.fields.objective,
    rejection_reason: null,
    post_id: postId,
    click_url: 'https://example.com/',
  };
  const entity = buildEntity(login, { type: 'AD', account, parent: adGroup }, defaultFields, entityFixture);
  if (postId !== null) {
    login.posts.set(postId, {
      id: postId,
      type: postType,
      headline: headline ?? String(entity.fields.name),
      isLegacy: isLegacyPost,
      thumbnailIndex: login.posts.size,
    });
  }
  const deliveryIntervals = delivery ? [{ startMs: delivery.startMs, endMs: delivery.endMs ?? Infinity }] : [];
  const ad = Object.assign(entity, { campaign, adGroup, records, delivery, deliveryIntervals });
  account.ads.push(ad);
  return ad;
}

function buildAdGroup(login: Login, campaign: Entity, { ads, records, ...fixture }: ParsedAdGroup): void {
  const isOptimized = campaign.fields.is_campaign_budget_optimization;
  const ownBudget = {
    goal_type: 'DAILY_SPEND',
    goal_value: 100_000_000,
    bid_strategy: 'MANUAL_BIDDING',
    bid_type: 'CPC',
    bid_value: fixture.bid_strategy === 'BIDLESS' ? null : 1_000_000,
  };
  const defaultFields = {
    type: 'MANUAL',
    campaign_id: campaign.id,
    campaign_objective_type: campaign.fields.objective,
    is_campaign_budget_optimization: isOptimized,
    ...(isOptimized ? NO_BUDGET : ownBudget),
    ...NO_SCHEDULE,
  };
  const position = { type: 'AD_GROUP', account: campaign.account, parent: campaign } as const;
  const adGroup = buildEntity(login, position, defaultFields, fixture);
  ads.forEach((ad) => buildAd(login, campaign, adGroup, ad));
  if (records.length > 0) getOrBuildFirstAd(login, adGroup).records.push(...records);
}

export function buildCampaign(login: Login, account: Account, { adGroups, records, ...fixture }: ParsedCampaign): void {
  const isOptimized = fixture.is_campaign_budget_optimization === true;
  const defaultFields = {
    type: 'MANUAL',
    objective: 'CONVERSIONS',
    is_campaign_budget_optimization: false,
    spend_cap: null,
    ...NO_BUDGET,
    ...(isOptimized && {
      goal_type: 'DAILY_SPEND',
      goal_value: 100_000_000,
      bid_strategy: fixture.bid_value ? 'TARGET_CPX' : 'BIDLESS',
      bid_type: 'CPC',
    }),
    ...NO_SCHEDULE,
  };
  const campaign = buildEntity(login, { type: 'CAMPAIGN', account, parent: null }, defaultFields, fixture);
  adGroups.forEach((adGroup) => buildAdGroup(login, campaign, adGroup));
  if (records.length > 0) getOrBuildFirstAd(login, campaign).records.push(...records);
}

/** Only an ad holds records, so the missing levels below `entity` are created. */
export function getOrBuildFirstAd(login: Login, entity: Entity): Ad {
  const ad = entity.account.ads.find((item) => [item, item.adGroup, item.campaign].includes(entity));
  if (ad) return ad;
  if (entity.parent) return buildAd(login, entity.parent, entity, adSchema.parse({}));
  if (entity.children.length === 0) buildAdGroup(login, entity, adGroupSchema.parse({}));
  return getOrBuildFirstAd(login, entity.children[0] ?? entity);
}
