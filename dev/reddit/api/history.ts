import { z } from 'zod';

import { listLineage } from '../data/entityStatus';
import type { Account, HistoryEntry } from '../data/model';
import { hashToInteger } from '../data/random';
import { formatInstant } from '../data/time';
import { parseInput } from '../http/reply';
import { type ApiRequest, getRequestedAccount } from './apiRequest';
import { createPage } from './paging';

const instantSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const entityFilterSchema = z.strictObject({
  entity_ids: z.array(z.string()),
  entity_type: z.enum(['CAMPAIGN', 'AD_GROUP', 'AD']),
  include_child_entities: z.boolean().default(false),
});

const bodySchema = z.strictObject({
  data: z
    .strictObject({
      start_time: instantSchema.default(-Infinity),
      end_time: instantSchema.default(Infinity),
      change_types: z.array(z.string()).optional(),
      entity_id_filters: z.array(entityFilterSchema).optional(),
    })
    .prefault({}),
});

const CHANGE_TYPES: Record<string, string> = {
  configured_status: 'STATUS',
  goal_value: 'BUDGET',
  spend_cap: 'BUDGET',
  bid_value: 'BID',
  targeting: 'TARGETING',
};

function matchesEntity({ entity }: HistoryEntry, filter: z.output<typeof entityFilterSchema>): boolean {
  if (!entity) return false;
  const candidates = filter.include_child_entities ? listLineage(entity) : [entity];
  return candidates.some(({ id, type }) => type === filter.entity_type && filter.entity_ids.includes(id));
}

function matchesChangeType({ entity, fieldName }: HistoryEntry, changeType: string): boolean {
  return changeType === (entity?.type ?? 'AD_ACCOUNT') || changeType === CHANGE_TYPES[fieldName];
}

function serializeEntry(entry: HistoryEntry, account: Account): object {
  const subject = entry.entity ?? account;
  return {
    cause: {
      member_id: entry.username && `t2_${hashToInteger(entry.username).toString(36)}`,
      reddit_username: entry.username,
      email: null,
      fullname: null,
      partner_business_name: null,
      changed_at: formatInstant(entry.changedAtMs),
    },
    change: {
      entity_id: subject.id,
      entity_name: subject.fields.name,
      entity_type: entry.entity?.type ?? 'AD_ACCOUNT',
      field_name: entry.fieldName,
      before_value: entry.beforeValue,
      after_value: entry.afterValue,
    },
  };
}

/** Reddit documents no order. The oldest entry is first, which exposes a client that does not sort. */
export function listHistory(request: ApiRequest): object {
  const account = getRequestedAccount(request);
  const { data: filter } = parseInput(bodySchema, request.body);
  const entries = account.history
    .filter(({ changedAtMs }) => changedAtMs >= filter.start_time && changedAtMs <= filter.end_time)
    .filter((entry) => filter.entity_id_filters?.some((entityFilter) => matchesEntity(entry, entityFilter)) ?? true)
    .filter((entry) => filter.change_types?.some((changeType) => matchesChangeType(entry, changeType)) ?? true)
    .sort((first, second) => first.changedAtMs - second.changedAtMs);
  return createPage(request, entries, (entry) => serializeEntry(entry, account));
}
