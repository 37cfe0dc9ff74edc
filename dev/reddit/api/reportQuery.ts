import { z } from 'zod';

import { getReportedStatus } from '../data/entityStatus';
import type { Ad, Entity } from '../data/model';
import { getRecordsEndMs } from '../data/records';
import { DAY_MS, HOUR_MS, isTimeZone } from '../data/time';
import { createFieldError, parseInput } from '../http/reply';
import type { ApiRequest } from './apiRequest';

const MAX_HOURLY_RANGE_MS = 7 * DAY_MS;
const RETENTION_MONTHS = 24;

const METRIC_FIELDS = ['SPEND', 'IMPRESSIONS', 'CLICKS', 'KEY_CONVERSION_TOTAL_COUNT'] as const;
const KEY_FIELDS = ['CAMPAIGN_ID', 'AD_GROUP_ID', 'AD_ID', 'DATE', 'HOUR', 'COMMUNITY'] as const;

export type Breakdown = (typeof KEY_FIELDS)[number];

const hourSchema = z.iso
  .datetime()
  .regex(/T\d\d:00:00Z$/, 'Must follow the YYYY-MM-DDTHH:00:00Z format.')
  .transform((text) => Date.parse(text));

const bodySchema = z.strictObject({
  data: z.strictObject({
    breakdowns: z.array(z.enum(KEY_FIELDS)).max(3).default([]),
    fields: z.array(z.enum([...METRIC_FIELDS, ...KEY_FIELDS])).min(1),
    filter: z.string().optional(),
    starts_at: hourSchema,
    ends_at: hourSchema,
    time_zone_id: z.string().refine(isTimeZone, 'Must be an IANA time zone.').default('UTC'),
  }),
});

export interface ReportQuery {
  breakdowns: Breakdown[];
  fields: string[];
  timeZone: string;
  /** The report holds the hours that start in `[startMs, endMs)`. */
  startMs: number;
  endMs: number;
  includesAd(ad: Ad): boolean;
}

const FILTER_SUBJECTS: Record<string, (ad: Ad) => Entity> = {
  campaign: (ad) => ad.campaign,
  ad_group: (ad) => ad.adGroup,
  ad: (ad) => ad,
};

function parseCondition(condition: string, nowMs: number): (ad: Ad) => boolean {
  const [, subjectName = '', fieldName, value] =
    /^(campaign|ad_group|ad):(id|effective_status)==(.+)$/.exec(condition) ?? [];
  const getSubject = FILTER_SUBJECTS[subjectName];
  if (!getSubject) throw createFieldError('filter', `Invalid filter condition: ${condition}`);
  if (fieldName === 'id') return (ad) => getSubject(ad).id === value;
  return (ad) => getReportedStatus(getSubject(ad), nowMs).effective_status === value;
}

function parseFilter(filter: string | undefined, { behavior, nowMs }: ApiRequest): (ad: Ad) => boolean {
  if (filter === undefined || behavior.reportFilter === 'ignored') return () => true;
  if (behavior.reportFilter === 'refused') throw createFieldError('filter', `Invalid filter: ${filter}`);
  const conditions = filter.split(',').map((condition) => parseCondition(condition, nowMs));
  return (ad) => conditions.some((isMatch) => isMatch(ad));
}

export function parseReportQuery(request: ApiRequest): ReportQuery {
  const { behavior, nowMs } = request;
  const { data } = parseInput(bodySchema, request.body);
  const rangeMs = data.ends_at - data.starts_at;
  if (rangeMs < 0) throw createFieldError('ends_at', 'ends_at must not be before starts_at.');
  if (data.breakdowns.includes('HOUR') && rangeMs > MAX_HOURLY_RANGE_MS) {
    throw createFieldError('breakdowns', 'The HOUR breakdown is limited to a range of 7 days.');
  }
  const retentionStartMs = new Date(nowMs).setUTCMonth(new Date(nowMs).getUTCMonth() - RETENTION_MONTHS);
  const requestedEndMs = data.ends_at + (behavior.endsAtReading === 'plus24Hours' ? DAY_MS : 0);
  return {
    breakdowns: data.breakdowns,
    fields: data.fields,
    timeZone: data.time_zone_id,
    startMs: Math.max(data.starts_at, Math.ceil(retentionStartMs / HOUR_MS) * HOUR_MS),
    endMs: Math.min(requestedEndMs, getRecordsEndMs(nowMs - behavior.reportLagHours * HOUR_MS)),
    includesAd: parseFilter(data.filter, request),
  };
}
