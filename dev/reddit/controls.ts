import { URL } from 'node:url';

import { type Behavior, behaviorSchema } from './behavior';
import { getOrBuildFirstAd } from './data/buildEntities';
import { assignFields, listSubtree, serializeEntity } from './data/entityStatus';
import { type HourlyRecord, type LoginFixture, type RecordFixture, recordSchema } from './data/fixtures';
import type { LoginSummary } from './data/loginStore';
import type { Business, ComputedStatus, Entity, JsonObject, Login } from './data/model';
import { createRecordVisitor, getRecordsEndMs, updateDeliveryIntervals } from './data/records';
import type { FaultHandle, FaultInput, FaultRule } from './http/faults';
import { createRedirectUrl } from './oauth/authorize';
import { createFullGrant } from './oauth/tokenStore';
import type { LoggedRequest, SimulatorState } from './state';

type Json = JsonObject & { id: string };

interface LoginDescription {
  id: string;
  username: string;
  redditUserId: string;
  businesses: Business[];
  accounts: Json[];
}

type AttributedRecord = HourlyRecord & { campaignId: string; adGroupId: string; adId: string };

/** Everything that a test or the control panel can do without being an API client. */
export interface SimulatorControls {
  readonly requests: readonly LoggedRequest[];
  clearRequests(): void;
  getState(): { behavior: Behavior; logins: LoginSummary[]; faults: FaultRule[] };
  configure(changes: Partial<Behavior>): void;
  /** Restores the state at startup: data, logins, tokens, quotas, faults, behavior and the request log. */
  reset(): void;

  addLogin(fixture: LoginFixture): LoginDescription;
  getLogin(loginId: string): LoginDescription;
  /** Returns the redirect URL that the authorize page at `authorizeUrl` produces. A `loginId` of null declines. */
  authorize(authorizeUrl: string, loginId: string | null): Promise<string>;
  issueCode(loginId: string, redirectUri: string): string;
  issueTokens(loginId: string): { accessToken: string; refreshToken: string; expiresAtMs: number };
  expireAccessTokens(loginId?: string): void;
  revokeTokens(loginId?: string): void;

  getEntity(entityId: string): Json;
  listEntities(accountId: string): { campaigns: Json[]; adGroups: Json[]; ads: Json[] };
  /** Unlike a PATCH request, this has no validation, status lag or history entry. */
  changeEntity(entityId: string, changes: JsonObject & Partial<ComputedStatus>): void;
  changeAccount(accountId: string, changes: JsonObject & { isFunded?: boolean }): void;
  addRecords(entityId: string, records: RecordFixture[]): void;
  /** Lists the records whose hour starts in `[startMs, endMs)` and is not in the future. */
  listRecords(accountId: string, startMs: number, endMs: number): AttributedRecord[];

  addFault(fault: FaultInput): FaultHandle;
  releaseFault(faultId: number): void;
  clearFaults(): void;
}

function describeLogin({ id, username, redditUserId, businesses, accounts }: Login): LoginDescription {
  const accountList = [...accounts.values()].map((account) => ({ ...account.fields, id: account.id }));
  return { id, username, redditUserId, businesses, accounts: accountList };
}

export function createControls(state: SimulatorState): SimulatorControls {
  const { logins, tokens, faults, requests, getNowMs } = state;
  const initialBehavior = state.behavior;
  const describeEntity = (entity: Entity): Json => ({ ...serializeEntity(entity, getNowMs()), id: entity.id });

  return {
    requests,
    clearRequests() {
      requests.length = 0;
    },
    getState: () => ({ behavior: state.behavior, logins: logins.listSummaries(), faults: faults.listPendingFaults() }),
    configure(changes) {
      state.behavior = behaviorSchema.parse({ ...state.behavior, ...changes });
    },
    reset() {
      logins.clear();
      tokens.revokeGrants();
      state.quotas.clear();
      faults.clear();
      state.behavior = initialBehavior;
      requests.length = 0;
    },

    addLogin: (fixture) => describeLogin(logins.addLogin(fixture)),
    getLogin: (loginId) => describeLogin(logins.getLogin(loginId)),
    authorize: async (authorizeUrl, loginId) =>
      createRedirectUrl(state, Object.fromEntries(new URL(authorizeUrl).searchParams), loginId),
    issueCode: (loginId, redirectUri) => tokens.issueCode(createFullGrant(logins.getLogin(loginId).id), redirectUri),
    issueTokens(loginId) {
      const grant = createFullGrant(logins.getLogin(loginId).id);
      const lifetimeSeconds = state.behavior.accessTokenLifetimeSeconds;
      return {
        accessToken: tokens.issueAccessToken(grant, lifetimeSeconds),
        refreshToken: tokens.issueRefreshToken(grant),
        expiresAtMs: getNowMs() + lifetimeSeconds * 1000,
      };
    },
    expireAccessTokens: (loginId) => tokens.expireAccessTokens(loginId),
    revokeTokens: (loginId) => tokens.revokeGrants(loginId),

    getEntity: (entityId) => describeEntity(logins.getEntity(entityId).entity),
    listEntities(accountId) {
      const { CAMPAIGN, AD_GROUP, AD } = logins.getAccount(accountId).entities;
      return {
        campaigns: CAMPAIGN.map(describeEntity),
        adGroups: AD_GROUP.map(describeEntity),
        ads: AD.map(describeEntity),
      };
    },
    changeEntity(entityId, changes) {
      const { entity } = logins.getEntity(entityId);
      assignFields(entity, changes);
      for (const item of listSubtree(entity)) item.laggingStatus = null;
      updateDeliveryIntervals(entity, getNowMs());
    },
    changeAccount(accountId, { isFunded, ...fields }) {
      const account = logins.getAccount(accountId);
      account.isFunded = isFunded ?? account.isFunded;
      Object.assign(account.fields, fields);
      account.entities.CAMPAIGN.forEach((campaign) => updateDeliveryIntervals(campaign, getNowMs()));
    },
    addRecords(entityId, records) {
      const { login, entity } = logins.getEntity(entityId);
      const parsedRecords = recordSchema.array().parse(records);
      getOrBuildFirstAd(login, entity).records.push(...parsedRecords);
    },
    listRecords(accountId, startMs, endMs) {
      const account = logins.getAccount(accountId);
      const visitRecords = createRecordVisitor(account, startMs, Math.min(endMs, getRecordsEndMs(getNowMs())));
      const records: AttributedRecord[] = [];
      for (const ad of account.ads) {
        const ids = { campaignId: ad.campaign.id, adGroupId: ad.adGroup.id, adId: ad.id };
        visitRecords(ad, (record) => records.push({ ...ids, ...record }));
      }
      return records;
    },

    addFault: (fault) => faults.addFault(fault),
    releaseFault: (faultId) => faults.releaseFault(faultId),
    clearFaults: () => faults.clear(),
  };
}
