import type { AdsApi } from '@/core/adsApi';

import { fetchAccountDirectory, fetchAccountRestriction, fetchFundingStatus, fetchUsername } from './accounts';
import { fetchCreative } from './creatives';
import { fetchAds, fetchEntity, fetchEntityList, fetchFlaggedAds, updateEntity } from './entities';
import { fetchHistory } from './history';
import { createReportFetcher } from './reports';
import { createRequestSender, type RedditApiOptions } from './sendRequest';

/** Returns the client for Reddit's Ads API. Quotas are per user, so a session has one client for all its accounts. */
export function createRedditApi(apiOptions: RedditApiOptions): AdsApi {
  const sendRequest = createRequestSender(apiOptions);
  return {
    fetchUsername: (options) => fetchUsername(sendRequest, options),
    fetchAccountDirectory: (options) => fetchAccountDirectory(sendRequest, options),
    fetchAccountRestriction: (accountId, options) => fetchAccountRestriction(sendRequest, accountId, options),
    fetchFundingStatus: (accountId, options) => fetchFundingStatus(sendRequest, accountId, options),
    fetchCampaigns: (accountId, options) => fetchEntityList(sendRequest, 'campaign', accountId, options),
    fetchAdGroups: (accountId, options) => fetchEntityList(sendRequest, 'adGroup', accountId, options),
    fetchFlaggedAds: (accountId, options) => fetchFlaggedAds(sendRequest, accountId, options),
    fetchAds: (accountId, adGroupId, options) => fetchAds(sendRequest, accountId, adGroupId, options),
    fetchEntity: (accountId, entity, options) => fetchEntity(sendRequest, accountId, entity, options),
    fetchCreative: (postId, options) => fetchCreative(sendRequest, postId, options),
    fetchReport: createReportFetcher(sendRequest, apiOptions.clock),
    fetchHistory: (accountId, query, options) => fetchHistory(sendRequest, accountId, query, options),
    updateEntity: (accountId, entity, changes, options) =>
      updateEntity(sendRequest, accountId, entity, changes, options),
  };
}
