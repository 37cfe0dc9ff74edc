import type { JsonObject } from '../data/model';
import type { FaultRule } from './faults';

/** Without these a record cannot be read at all, so `nullFields` keeps them. */
const REQUIRED_FIELDS = [
  'id',
  'ad_account_id',
  'campaign_id',
  'ad_group_id',
  'ad_id',
  'date',
  'hour',
  'community',
  'configured_status',
  'currency',
  'cause',
  'change',
  'creative',
];

const ENUM_FIELDS = [
  'type',
  'effective_status',
  'objective',
  'bid_strategy',
  'bid_type',
  'rejection_reason',
  'admin_approval',
];
const UNKNOWN_ENUM_VALUE = 'FUTURE_ENUM_VALUE';

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

function mapValues(item: JsonObject, getValue: (key: string, value: unknown) => unknown): JsonObject {
  return Object.fromEntries(Object.entries(item).map(([key, value]) => [key, getValue(key, value)]));
}

/** Applies `transform` to each element of a list or report, or to the single object in `data`. */
function mapItems(body: JsonObject, transform: (item: JsonObject, index: number) => JsonObject): JsonObject {
  const { data } = body;
  if (Array.isArray(data)) return { ...body, data: data.map(transform) };
  if (!isObject(data)) return body;
  if (Array.isArray(data.metrics)) return { ...body, data: { ...data, metrics: data.metrics.map(transform) } };
  return { ...body, data: transform(data, 0) };
}

function replaceEnum(key: string, value: unknown): unknown {
  if (key === 'delivery_status') return [UNKNOWN_ENUM_VALUE];
  return value !== null && ENUM_FIELDS.includes(key) ? UNKNOWN_ENUM_VALUE : value;
}

/** Returns `body` as `rule` alters it. A rule that does not concern the body returns it unchanged. */
export function corruptBody(body: unknown, rule: FaultRule, requestUrl: string): unknown {
  if (!isObject(body)) return body;
  switch (rule.type) {
    case 'loopingNextUrl':
      return { ...body, pagination: { next_url: requestUrl } };
    case 'foreignNextUrl':
      return { ...body, pagination: { next_url: rule.nextUrl } };
    case 'unreadableEntity':
      return mapItems(body, (item, index) => (index === 0 ? mapValues(item, () => [false]) : item));
    case 'nullFields':
      return mapItems(body, (item) => mapValues(item, (key, value) => (REQUIRED_FIELDS.includes(key) ? value : null)));
    case 'unknownEnums':
      return mapItems(body, (item) => mapValues(item, replaceEnum));
    default:
      return body;
  }
}
