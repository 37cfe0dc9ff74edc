import { getSettledStatus, isSwitchedOn } from './entityStatus';
import type { Delivery, HourlyRecord } from './fixtures';
import type { Account, Ad, Entity } from './model';
import { getCyclicItem, getNoise } from './random';
import { floorToHour, HOUR_MS, listLocalHours, type LocalHour } from './time';

// Jest resolves a global through its sandbox on every access, which is slow in the loop over a million records.
const { ceil, floor, max, min, round } = Math;

/** The percentage of a day's spend in each account-local hour. */
const DIURNAL_PERCENTAGES = [
  2.6, 1.9, 1.4, 1.1, 1.1, 1.5, 2.4, 3.6, 4.6, 5.1, 5.3, 5.5, 5.8, 5.6, 5.3, 5.2, 5.2, 5.3, 5.5, 5.8, 6, 5.7, 4.8, 3.7,
];

/** Ads share this many hourly curves, so that a curve is computed once per report and not once per ad. */
const CURVE_COUNT = 16;

interface CurvePoint {
  spendShare: number;
  /** Uniform values in [0, 1) that round fractional counts without bias and select the community. */
  clickNoise: number;
  conversionNoise: number;
  communityNoise: number;
}

function getSpendShare(shape: Delivery['shape'], curveIndex: number, hour: LocalHour, previous?: LocalHour): number {
  if (shape === 'firstHour') return hour.date === previous?.date ? 0 : 1;
  const isWeekend = hour.weekday === 0 || hour.weekday === 6;
  const dayNumber = Date.parse(hour.date) / (24 * HOUR_MS);
  const dayFactor =
    (isWeekend ? 0.72 : 0.84) + 0.16 * getNoise(1, dayNumber) + 0.12 * getNoise(curveIndex + 2, dayNumber);
  const factor = dayFactor * (0.8 + 0.4 * getNoise(curveIndex + 100, hour.startMs / HOUR_MS));
  if (shape === 'diurnal') return (factor * getCyclicItem(DIURNAL_PERCENTAGES, hour.hourOfDay)) / 100;
  return isWeekend || hour.hourOfDay < 9 || hour.hourOfDay >= 17 ? 0 : factor / 8;
}

function createCurve(shape: Delivery['shape'], curveIndex: number, hoursWithPrevious: LocalHour[]): CurvePoint[] {
  return hoursWithPrevious.slice(1).map((hour, index) => ({
    spendShare: getSpendShare(shape, curveIndex, hour, hoursWithPrevious[index]),
    clickNoise: getNoise(curveIndex + 200, hour.startMs / HOUR_MS),
    conversionNoise: getNoise(curveIndex + 300, hour.startMs / HOUR_MS),
    communityNoise: getNoise(curveIndex + 400, hour.startMs / HOUR_MS),
  }));
}

function computeRecord(delivery: Delivery, point: CurvePoint, hourMs: number): HourlyRecord {
  const spend = round(delivery.dailySpendMicro * point.spendShare);
  const expectedClicks = spend / delivery.cpcMicro;
  const { communities } = delivery;
  // The square favors the first communities. The index past the last one is delivery outside any targeted community.
  const communityIndex = floor(point.communityNoise * point.communityNoise * (communities.length + 1));
  return {
    hourMs,
    spend,
    impressions: ceil(expectedClicks / delivery.clickRate),
    clicks: floor(expectedClicks + point.clickNoise),
    conversions: floor(expectedClicks * delivery.conversionRate + point.conversionNoise),
    community: communityIndex < communities.length ? communities[communityIndex] : undefined,
  };
}

type RecordVisitor = (ad: Ad, visit: (record: HourlyRecord) => void) => void;

/** Returns a function that visits each record of an ad whose hour starts in `[startMs, endMs)`. */
export function createRecordVisitor(account: Account, startMs: number, endMs: number): RecordVisitor {
  const firstHourMs = ceil(startMs / HOUR_MS) * HOUR_MS;
  const curves = new Map<string, CurvePoint[]>();

  function getCurve({ shape, noiseStream }: Delivery): CurvePoint[] {
    const curveIndex = noiseStream % CURVE_COUNT;
    const key = `${shape}/${curveIndex}`;
    const timeZone = account.fields.time_zone_id ?? 'UTC';
    const curve =
      curves.get(key) ?? createCurve(shape, curveIndex, listLocalHours(firstHourMs - HOUR_MS, endMs, timeZone));
    curves.set(key, curve);
    return curve;
  }

  return ({ records, delivery, deliveryIntervals }, visit) => {
    for (const record of records) {
      if (record.hourMs >= startMs && record.hourMs < endMs) visit(record);
    }
    if (!delivery) return;
    for (const interval of deliveryIntervals) {
      const startIndex = max(0, ceil((interval.startMs - firstHourMs) / HOUR_MS));
      const endIndex = (min(interval.endMs, endMs) - firstHourMs) / HOUR_MS;
      if (startIndex >= endIndex) continue;
      const curve = getCurve(delivery);
      for (let index = startIndex; index < endIndex; index++) {
        const point = curve[index];
        if (point?.spendShare) visit(computeRecord(delivery, point, firstHourMs + index * HOUR_MS));
      }
    }
  };
}

/** The current hour is reported whole, so that figures are constant between two requests in one hour. */
export function getRecordsEndMs(nowMs: number): number {
  return floorToHour(nowMs) + HOUR_MS;
}

/** Starts or ends the computed delivery of each ad under `entity` at the next hour, to match its status. */
export function updateDeliveryIntervals(entity: Entity, nowMs: number): void {
  const nextHourMs = getRecordsEndMs(nowMs);
  for (const ad of entity.account.ads) {
    if (![ad, ad.adGroup, ad.campaign].includes(entity)) continue;
    const canDeliver =
      ad.account.isFunded &&
      isSwitchedOn(ad) &&
      [ad, ad.adGroup, ad.campaign].every((item) => getSettledStatus(item, nowMs).effective_status === 'ACTIVE');
    const openInterval = ad.deliveryIntervals.find(({ endMs }) => endMs > nextHourMs);
    if (openInterval && !canDeliver) openInterval.endMs = nextHourMs;
    if (!openInterval && canDeliver) ad.deliveryIntervals.push({ startMs: nextHourMs, endMs: Infinity });
  }
}
