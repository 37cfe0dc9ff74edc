import type { Behavior } from '../behavior';
import type { Account, Ad, JsonObject } from '../data/model';
import { createRecordVisitor } from '../data/records';
import { formatInstant, HOUR_MS, listLocalHours, type LocalHour } from '../data/time';
import { type ApiRequest, getRequestedAccount } from './apiRequest';
import { createPage } from './paging';
import { type Breakdown, parseReportQuery, type ReportQuery } from './reportQuery';

interface Row {
  /** Any ad of the row. Its ids are the row's ids for the requested breakdowns. */
  ad: Ad | undefined;
  community: string | undefined;
  /** Any hour of the row's period. */
  hour: LocalHour;
  spend: number;
  impressions: number;
  clicks: number;
  conversions: number;
}

function getIds(ad: Ad | undefined): Partial<Record<Breakdown, string>> {
  return { CAMPAIGN_ID: ad?.campaign.id, AD_GROUP_ID: ad?.adGroup.id, AD_ID: ad?.id };
}

/** Assigns each hour the index of its period: the hour itself, its date, or the whole range. */
function listPeriodIndexes(hours: LocalHour[], breakdowns: Breakdown[]): number[] {
  if (breakdowns.includes('HOUR')) return hours.map((_, index) => index);
  if (!breakdowns.includes('DATE')) return hours.map(() => 0);
  const firstIndexes = new Map(hours.map(({ date }, index) => [date, index] as const).reverse());
  return hours.map(({ date }) => firstIndexes.get(date) ?? 0);
}

function sumRecords(account: Account, query: ReportQuery, idleRows: Behavior['idleRows']): Row[] {
  const { breakdowns, startMs, endMs } = query;
  const hours = listLocalHours(startMs, endMs, query.timeZone);
  const periodIndexes = listPeriodIndexes(hours, breakdowns);
  const hasCommunity = breakdowns.includes('COMMUNITY');
  const hasZeroRows = idleRows === 'zero' && !hasCommunity && !breakdowns.includes('HOUR');
  const idleIndexes = hasZeroRows ? [...new Set(periodIndexes)] : [];
  const rows: Row[] = [];
  const rowsByKey = new Map<string, Row[]>();

  /** Returns the rows that share `key`, indexed by period. */
  function getSeries(key: string): Row[] {
    const series = rowsByKey.get(key) ?? [];
    rowsByKey.set(key, series);
    return series;
  }

  function getRow(series: Row[], hourIndex: number, ad?: Ad, community?: string): Row {
    const periodIndex = periodIndexes[hourIndex];
    const hour = hours[hourIndex];
    if (periodIndex === undefined || !hour)
      throw new RangeError(`hourIndex must be below ${hours.length}, received ${hourIndex}`);
    let row = series[periodIndex];
    if (!row) {
      row = { ad, community, hour, spend: 0, impressions: 0, clicks: 0, conversions: 0 };
      series[periodIndex] = row;
      rows.push(row);
    }
    return row;
  }

  const idBreakdowns = breakdowns.filter((breakdown) => breakdown.endsWith('_ID'));
  if (idBreakdowns.length === 0) idleIndexes.forEach((hourIndex) => getRow(getSeries(''), hourIndex));
  const visitRecords = createRecordVisitor(account, startMs, endMs);
  for (const ad of account.ads.filter(query.includesAd)) {
    const ids = getIds(ad);
    const key = idBreakdowns.map((breakdown) => ids[breakdown]).join();
    const series = getSeries(key);
    idleIndexes.forEach((hourIndex) => getRow(series, hourIndex, ad));
    visitRecords(ad, (record) => {
      const { community } = record;
      if (hasCommunity && community === undefined) return;
      const hourIndex = (record.hourMs - startMs) / HOUR_MS;
      const row = getRow(hasCommunity ? getSeries(`${key}/${community}`) : series, hourIndex, ad, community);
      row.spend += record.spend;
      row.impressions += record.impressions;
      row.clicks += record.clicks;
      row.conversions += record.conversions;
    });
  }
  return rows;
}

function formatHour({ startMs, timestamp }: LocalHour, notation: Behavior['hourNotation']): string {
  if (notation === 'utc') return formatInstant(startMs);
  return notation === 'unicodeMinus' ? timestamp.replace(/-(?=\d\d:\d\d$)/, '\u2212') : timestamp;
}

function serializeRow(row: Row, { breakdowns, fields }: ReportQuery, behavior: Behavior): JsonObject {
  const keys = {
    ...getIds(row.ad),
    DATE: row.hour.date,
    HOUR: formatHour(row.hour, behavior.hourNotation),
    COMMUNITY: row.community,
  };
  const metrics = {
    SPEND: row.spend,
    IMPRESSIONS: row.impressions,
    CLICKS: row.clicks,
    // Reddit can send null for any metric. This one does so routinely, to keep that path exercised.
    KEY_CONVERSION_TOTAL_COUNT: row.conversions || null,
  };
  const json: JsonObject = {};
  for (const breakdown of breakdowns) json[breakdown.toLowerCase()] = keys[breakdown];
  for (const [name, value] of Object.entries(metrics)) {
    if (fields.includes(name)) json[name.toLowerCase()] = value;
  }
  return json;
}

export function createReport(request: ApiRequest): object {
  const { behavior, nowMs } = request;
  const account = getRequestedAccount(request);
  const query = parseReportQuery(request);
  const rows = sumRecords(account, query, behavior.idleRows);
  const { data: metrics, pagination } = createPage(request, rows, (row) => serializeRow(row, query, behavior));
  return { data: { metrics, metrics_updated_at: formatInstant(nowMs) }, pagination };
}
