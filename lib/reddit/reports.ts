import { z } from 'zod/v3';

import type { AdsApi, ReportBreakdown, ReportQuery, ReportRow } from '@/core/adsApi';
import type { EntityType } from '@/core/entities';
import { hasErrorCode } from '@/core/requestError';
import type { Clock } from '@/core/services/platform';

import { ENDPOINTS } from './endpoints';
import { parseInstantMs } from './fieldSchemas';
import { createPageFormat, fetchAllPages } from './paging';
import { REPORT_ROW_KEYS, selectBreakdowns } from './reportBreakdowns';
import { createReportPlan, type ReportPlan } from './reportPlan';
import { createEndpointError } from './responseErrors';
import type { SendRequest } from './sendRequest';

const METRIC_FIELDS = ['SPEND', 'IMPRESSIONS', 'CLICKS', 'KEY_CONVERSION_TOTAL_COUNT'];

const REDDIT_BREAKDOWNS: Record<ReportBreakdown, string> = {
  campaign: 'CAMPAIGN_ID',
  adGroup: 'AD_GROUP_ID',
  ad: 'AD_ID',
  date: 'DATE',
  hour: 'HOUR',
  community: 'COMMUNITY',
};

const FILTER_FIELDS: Record<EntityType, string> = { campaign: 'campaign:id', adGroup: 'ad_group:id', ad: 'ad:id' };

const metricSchema = z.number().nullish();
const keySchema = z.string().nullish();

const rowSchema = z
  .object({
    spend: metricSchema,
    impressions: metricSchema,
    clicks: metricSchema,
    key_conversion_total_count: metricSchema,
    campaign_id: keySchema,
    ad_group_id: keySchema,
    ad_id: keySchema,
    date: z.string().date().nullish(),
    hour: keySchema,
    community: keySchema,
  })
  .transform((row): ReportRow => ({
    spendMicro: row.spend ?? 0,
    impressions: row.impressions ?? 0,
    clicks: row.clicks ?? 0,
    conversions: row.key_conversion_total_count ?? 0,
    campaignId: row.campaign_id || undefined,
    adGroupId: row.ad_group_id || undefined,
    adId: row.ad_id || undefined,
    date: row.date ?? undefined,
    hourStartMs: parseInstantMs(row.hour) ?? undefined,
    community: row.community || undefined,
  }));

const reportFormat = createPageFormat(
  z.object({ metrics: z.array(z.unknown()) }).transform(({ metrics }) => metrics),
  rowSchema,
);

function hasActivity({ spendMicro, impressions, clicks, conversions }: ReportRow): boolean {
  return spendMicro !== 0 || impressions !== 0 || clicks !== 0 || conversions !== 0;
}

function selectRows(rows: ReportRow[], { breakdowns, entity }: ReportQuery, plan: ReportPlan): ReportRow[] {
  if (rows.some((row) => plan.isInWindow(row) === null && hasActivity(row))) {
    throw createEndpointError('badResponse', ENDPOINTS.report, 'returned a row without a valid date or hour');
  }
  return rows
    .filter((row) => plan.isInWindow(row) && (!entity || row[REPORT_ROW_KEYS[entity.type]] === entity.id))
    .map((row) => selectBreakdowns(row, breakdowns));
}

export function createReportFetcher(sendRequest: SendRequest, clock: Clock): AdsApi['fetchReport'] {
  /** The syntax of `filter` is unconfirmed. Once Reddit has refused it, omitting it saves a report for each query. */
  let isFilterRefused = false;

  return async (account, query, options) => {
    const plan = createReportPlan(query, account.timeZone, clock.getCurrentTime().getTime());

    async function fetchRows(filter?: string): Promise<ReportRow[]> {
      const data = {
        starts_at: plan.startsAt,
        ends_at: plan.endsAt,
        time_zone_id: account.timeZone,
        breakdowns: plan.breakdowns.map((breakdown) => REDDIT_BREAKDOWNS[breakdown]),
        fields: METRIC_FIELDS,
        filter,
      };
      const request = { ...options, endpoint: ENDPOINTS.report, id: account.id, body: { data } };
      return selectRows(await fetchAllPages(sendRequest, request, reportFormat), query, plan);
    }

    if (!query.entity || isFilterRefused) return fetchRows();
    try {
      return await fetchRows(`${FILTER_FIELDS[query.entity.type]}==${query.entity.id}`);
    } catch (error) {
      if (!hasErrorCode(error, 'refused')) throw error;
      const rows = await fetchRows();
      isFilterRefused = true;
      return rows;
    }
  };
}
