import { buildCampaign, convertHistory } from './buildEntities';
import { type LoginFixture, loginSchema, type ParsedAccount } from './fixtures';
import type { Account, Login } from './model';
import { hashToHex, hashToInteger } from './random';
import { DAY_MS, floorToHour, formatInstant } from './time';

function createUuid(text: string): string {
  return hashToHex(text).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** Adds the business named `name` to `login` unless it is present, and returns its id. */
function registerBusiness(login: Login, name: string): string {
  const id = createUuid(`${login.id}/${name}`);
  if (!login.businesses.some((business) => business.id === id)) login.businesses.push({ id, name });
  return id;
}

function buildAccount(login: Login, fixture: ParsedAccount): void {
  const accountNumber = login.accounts.size + 1;
  const { business, isShared, sharedWith, isFunded, campaigns, history, ...fields } = fixture;
  const id = fixture.id ?? `a2_${login.id}${accountNumber}`;
  const businessId = registerBusiness(login, business);
  const account: Account = {
    id,
    fields: {
      name: `Account ${accountNumber}`,
      type: 'SELF_SERVE',
      admin_approval: 'VALID',
      suspension_reason: null,
      business_id: isShared ? createUuid(`owner/${id}`) : businessId,
      created_at: login.createdAt,
      modified_at: login.createdAt,
      ...fields,
      id,
    },
    visibleBusinessIds: [businessId, ...sharedWith.map((name) => registerBusiness(login, name))],
    isFunded,
    entities: { CAMPAIGN: [], AD_GROUP: [], AD: [] },
    ads: [],
    history: convertHistory(history, login, null),
  };
  login.accounts.set(id, account);
  campaigns.forEach((campaign) => buildCampaign(login, account, campaign));
}

export function buildLogin(fixture: LoginFixture, nowMs: number): Login {
  const { id, username = id, isReadOnly, accounts } = loginSchema.parse(fixture);
  // Reddit's ids have 19 digits, which exceeds a safe integer.
  const idPrefix = String(2_000_000_000 + hashToInteger(id));
  let idCount = 0;
  const login: Login = {
    id,
    username,
    redditUserId: `t2_${hashToInteger(id).toString(36)}`,
    isReadOnly,
    createdAt: formatInstant(floorToHour(nowMs) - 90 * DAY_MS),
    businesses: [],
    accounts: new Map(),
    entities: new Map(),
    posts: new Map(),
    createId: () => idPrefix + String(++idCount).padStart(9, '0'),
  };
  accounts.forEach((account) => buildAccount(login, account));
  return login;
}
