import { z } from 'zod';

import type { Account, JsonObject } from '../data/model';
import { hashToInteger } from '../data/random';
import { parseInput, requireFound } from '../http/reply';
import { type ApiRequest, getRequestedAccount } from './apiRequest';
import { createPage } from './paging';

const BILLING_CURRENCIES = ['USD', 'GBP', 'CAD', 'EUR', 'AUD', 'NZD', 'SGD', 'BRL'];

export function getMe({ login }: ApiRequest): object {
  const { redditUserId, username } = login;
  const contact = { email: null, firstname: null, lastname: null, phone: null };
  // The member id differs from `reddit_user_id`, which exposes a client that confuses the two.
  const id = String(hashToInteger(redditUserId));
  return { data: { id, type: 'MEMBER', reddit_user_id: redditUserId, reddit_username: username, ...contact } };
}

export function listBusinesses(request: ApiRequest): object {
  const { businesses, createdAt } = request.login;
  parseInput(z.object({ 'page.size': z.coerce.number().max(700).optional() }), request.query);
  return createPage(request, businesses, (business) => ({
    ...business,
    created_at: createdAt,
    modified_at: createdAt,
  }));
}

function serializeAccount(account: Account): JsonObject {
  return { ...account.fields };
}

function listVisibleAccounts({ login, id }: ApiRequest): Account[] {
  requireFound(login.businesses.find((business) => business.id === id));
  return [...login.accounts.values()].filter((account) => account.visibleBusinessIds.includes(id));
}

export function listOwnedAccounts(request: ApiRequest): object {
  const accounts = listVisibleAccounts(request).filter(({ fields }) => fields.business_id === request.id);
  return createPage(request, accounts, serializeAccount);
}

export function queryAccounts(request: ApiRequest): object {
  parseInput(z.strictObject({ data: z.strictObject({}) }), request.body);
  return createPage(request, listVisibleAccounts(request), serializeAccount);
}

export function getAccount(request: ApiRequest): object {
  return { data: serializeAccount(getRequestedAccount(request)) };
}

export function listFundingInstruments(request: ApiRequest): object {
  const { id, fields, isFunded } = getRequestedAccount(request);
  const instrument = {
    id: String(hashToInteger(id)),
    name: 'Credit card',
    currency: BILLING_CURRENCIES.includes(fields.currency) ? fields.currency : 'USD',
    is_servable: isFunded,
    reasons_not_servable: isFunded ? [] : ['CREDIT_CARD_NOT_APPROVED'],
    authorize_status: isFunded ? 'APPROVED' : 'DECLINE_TERMINAL',
  };
  return createPage(request, isFunded || request.query.mode === 'ALL' ? [instrument] : [], (item) => item);
}
