import { z } from 'zod/v3';

import type { AccountDirectory, FundingStatus, ReadOptions } from '@/core/adsApi';
import { getAccountDate } from '@/core/dates';
import type { AccountRestriction, AdAccount, Business } from '@/core/entities';
import { hasErrorCode } from '@/core/requestError';

import { ENDPOINTS } from './endpoints';
import { idSchema, optionalTextSchema } from './fieldSchemas';
import { createListFormat, fetchAllPages, toEntityList } from './paging';
import type { RedditRequest, SendRequest } from './sendRequest';

function isTimeZoneSupported(timeZone: string): boolean {
  try {
    getAccountDate(new Date(0), timeZone);
    return true;
  } catch {
    return false;
  }
}

const restrictionSchema = optionalTextSchema.transform((approval): AccountRestriction | null => {
  if (approval === 'NEEDS_ID_VERIFICATION') return 'HELD_VERIFICATION';
  return approval === 'SUSPENDED' || approval === 'BANNED' ? 'SUSPENDED' : null;
});

const accountSchema = z.object({
  id: idSchema,
  name: optionalTextSchema,
  currency: z.string().regex(/^[A-Z]{3}$/),
  time_zone_id: optionalTextSchema.transform((timeZone) => timeZone ?? 'UTC').refine(isTimeZoneSupported),
  admin_approval: restrictionSchema,
});

/** Only the ids are validated here, so that an unreadable account in several lists is counted once. */
const accountRecordSchema = z.object({ id: idSchema, business_id: z.unknown() }).passthrough();
type AccountRecord = z.infer<typeof accountRecordSchema>;

const businessSchema = z
  .object({ id: idSchema, name: optionalTextSchema })
  .transform(({ id, name }): Business => ({ id, name: name ?? 'Untitled business' }));

const memberSchema = z.object({ data: z.object({ reddit_username: optionalTextSchema }) });
const accountApprovalSchema = z.object({ data: z.object({ admin_approval: restrictionSchema }) });
const fundingFormat = createListFormat(z.object({ is_servable: z.boolean() }));

function compareByName(first: Business | AdAccount, second: Business | AdAccount): number {
  return first.name.localeCompare(second.name) || first.id.localeCompare(second.id);
}

function parseAccount(record: AccountRecord, businessId: string): AdAccount | null {
  const fields = accountSchema.safeParse(record).data;
  if (!fields) return null;
  const { id, name, currency, time_zone_id: timeZone, admin_approval: restriction } = fields;
  return { id, businessId, name: name ?? 'Untitled account', currency, timeZone, restriction };
}

/** A business that refuses both lists gives one unreadable record. */
async function fetchAccountRecords(
  sendRequest: SendRequest,
  businessId: string,
  options?: ReadOptions,
): Promise<(AccountRecord | null)[]> {
  const fetchUnlessForbidden = async (request: RedditRequest): Promise<(AccountRecord | null)[] | null> => {
    try {
      return await fetchAllPages(
        sendRequest,
        { ...options, ...request, id: businessId },
        createListFormat(accountRecordSchema),
      );
    } catch (error) {
      if (hasErrorCode(error, 'forbidden')) return null;
      throw error;
    }
  };
  const [owned, queried] = await Promise.all([
    fetchUnlessForbidden({ endpoint: ENDPOINTS.ownedAccounts }),
    fetchUnlessForbidden({ endpoint: ENDPOINTS.queriedAccounts, body: { data: {} } }),
  ]);
  return owned || queried ? [...(owned ?? []), ...(queried ?? [])] : [null];
}

export async function fetchAccountDirectory(
  sendRequest: SendRequest,
  options?: ReadOptions,
): Promise<AccountDirectory> {
  const businessRequest = { ...options, endpoint: ENDPOINTS.businesses };
  const businessList = toEntityList(
    await fetchAllPages(sendRequest, businessRequest, createListFormat(businessSchema)),
  );
  const businesses = businessList.items.sort(compareByName);
  const recordLists = await Promise.all(
    businesses.map(async ({ id }) => ({
      businessId: id,
      ...toEntityList(await fetchAccountRecords(sendRequest, id, options)),
    })),
  );

  const accountsById = new Map<string, AdAccount | null>();
  for (const { businessId, items } of recordLists) {
    for (const record of items) {
      const knownAccount = accountsById.get(record.id);
      // An account that the login sees under several businesses is listed under its owner.
      if (!knownAccount || record.business_id === businessId) {
        accountsById.set(record.id, parseAccount(record, businessId) ?? knownAccount ?? null);
      }
    }
  }
  const accountList = toEntityList([...accountsById.values()]);
  return {
    businesses,
    accounts: accountList.items.sort(compareByName),
    unreadableCount: [businessList, accountList, ...recordLists].reduce((sum, list) => sum + list.unreadableCount, 0),
  };
}

export async function fetchUsername(sendRequest: SendRequest, options?: ReadOptions): Promise<string | null> {
  const { data } = await sendRequest({ ...options, endpoint: ENDPOINTS.member }, memberSchema);
  return data.reddit_username;
}

export async function fetchAccountRestriction(
  sendRequest: SendRequest,
  accountId: string,
  options?: ReadOptions,
): Promise<AccountRestriction | null> {
  const { data } = await sendRequest({ ...options, endpoint: ENDPOINTS.account, id: accountId }, accountApprovalSchema);
  return data.admin_approval;
}

/** Returns `missing` only when Reddit lists instruments and states of each that it is not servable. */
export async function fetchFundingStatus(
  sendRequest: SendRequest,
  accountId: string,
  options?: ReadOptions,
): Promise<FundingStatus> {
  const request: RedditRequest = {
    endpoint: ENDPOINTS.funding,
    id: accountId,
    query: { mode: 'ALL' },
    signal: options?.signal,
    priority: 'background',
    isDeferrable: true,
  };
  try {
    const instruments = await fetchAllPages(sendRequest, request, fundingFormat);
    return instruments.length > 0 && instruments.every((instrument) => instrument?.is_servable === false)
      ? 'missing'
      : 'servable';
  } catch (error) {
    if (hasErrorCode(error, 'rateLimited')) return 'deferred';
    throw error;
  }
}
