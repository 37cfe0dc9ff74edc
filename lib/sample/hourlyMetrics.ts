import { DAY_MS, HOUR_MS } from '@/core/dates';
import type { Metrics } from '@/core/metrics';

import type { SampleAd } from './sampleAccount';

export interface SampleDay {
  startMs: number;
  endMs: number;
}

interface HourlyMetrics extends Metrics {
  hourStartMs: number;
  community: string | undefined;
}

const CENT_MICRO = 10_000;

/** The percentage of a day's spend in each local hour. */
const HOURLY_SPEND_PCT = [
  2.5, 2, 1.5, 1.5, 1.5, 2, 3.5, 5, 6, 6, 5.5, 5.5, 6, 5.5, 5, 4.5, 4.5, 4.5, 5, 5.5, 5.5, 5, 4, 2.5,
];

function hashText(text: string): number {
  return [...text].reduce((hash, character) => Math.imul(hash, 31) + character.charCodeAt(0), 7);
}

/** Returns a repeatable pseudorandom number in [0, 1) for two integers. */
function getNoise(seed: number, index: number): number {
  const first = Math.imul(seed ^ Math.imul(index, 0x9e3779b1), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 15), 0xc2b2ae35);
  return ((second ^ (second >>> 16)) >>> 0) / 2 ** 32;
}

function getDeliveredMs({ deliveryIntervals }: SampleAd, startMs: number, endMs: number): number {
  return deliveryIntervals.reduce(
    (totalMs, interval) => totalMs + Math.max(0, Math.min(endMs, interval.endMs) - Math.max(startMs, interval.startMs)),
    0,
  );
}

function listTypicalSpendMicro(ad: SampleAd, day: SampleDay, nowMs: number): number[] {
  const adSeed = hashText(ad.id);
  const dayIndex = Math.floor(day.startMs / DAY_MS);
  // The first term is shared by all ads, so that the daily totals of an account differ visibly.
  const dayFactor = 0.8 + 0.3 * getNoise(0, dayIndex) + 0.08 * getNoise(adSeed, dayIndex);
  const hourCount = Math.ceil((Math.min(day.endMs, nowMs) - day.startMs) / HOUR_MS);
  return Array.from({ length: hourCount }, (_, hourIndex) => {
    const startMs = day.startMs + hourIndex * HOUR_MS;
    const deliveredMs = getDeliveredMs(ad, startMs, Math.min(startMs + HOUR_MS, day.endMs, nowMs));
    const hourFactor = 0.92 + 0.16 * getNoise(adSeed, dayIndex * 24 + hourIndex);
    const share = ((HOURLY_SPEND_PCT[hourIndex] ?? 0) / 100) * (deliveredMs / HOUR_MS);
    return Math.round((ad.typicalDailySpendMicro * dayFactor * hourFactor * share) / CENT_MICRO) * CENT_MICRO;
  });
}

/**
 * Spreads `totalMicro` over the hours that had begun when sample mode started, so that the total is complete at once
 * and no hour changes afterwards. On a later day that leaves only the first hour.
 */
function listFixedSpendMicro(totalMicro: number, day: SampleDay, startedAtMs: number): number[] {
  const hourCount = Math.max(0, Math.floor((startedAtMs - day.startMs) / HOUR_MS)) + 1;
  const weights = HOURLY_SPEND_PCT.slice(0, hourCount);
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  const laterHoursMicro = weights
    .slice(1)
    .map((weight) => Math.floor((totalMicro * weight) / totalWeight / CENT_MICRO) * CENT_MICRO);
  return [laterHoursMicro.reduce((remainder, spendMicro) => remainder - spendMicro, totalMicro), ...laterHoursMicro];
}

function listSpendMicro(ad: SampleAd, day: SampleDay, startedAtMs: number, nowMs: number): number[] {
  if (ad.fixedSpendTodayMicro === null || day.endMs <= startedAtMs) return listTypicalSpendMicro(ad, day, nowMs);
  const wasDeliveringAtMidnight = getDeliveredMs(ad, day.startMs - 1, day.startMs) > 0;
  return wasDeliveringAtMidnight
    ? listFixedSpendMicro(ad.fixedSpendTodayMicro, day, startedAtMs)
    : listTypicalSpendMicro(ad, day, nowMs);
}

/** Returns the hours of `day` in which `ad` has spend. Every sample figure is a sum of these records. */
export function listHourlyMetrics(ad: SampleAd, day: SampleDay, startedAtMs: number, nowMs: number): HourlyMetrics[] {
  const adSeed = hashText(ad.id);
  const cpcMicro = 450_000 + 250_000 * getNoise(adSeed, 1);
  const clickRate = 0.006 + 0.007 * getNoise(adSeed, 2);
  const conversionRate = 0.028 + 0.022 * getNoise(adSeed, 3);
  return listSpendMicro(ad, day, startedAtMs, nowMs)
    .map((spendMicro, hourIndex) => {
      const hourStartMs = day.startMs + hourIndex * HOUR_MS;
      const getHourNoise = (offset: number): number => getNoise(adSeed + offset, Math.floor(hourStartMs / HOUR_MS));
      const expectedClicks = spendMicro / cpcMicro;
      const clicks = Math.round(expectedClicks * (0.8 + 0.4 * getHourNoise(1)));
      return {
        hourStartMs,
        // Squaring favors the first communities of the list.
        community: ad.communities[Math.floor(getHourNoise(2) ** 2 * ad.communities.length)],
        spendMicro,
        impressions: Math.ceil(expectedClicks / clickRate),
        clicks,
        conversions: Math.floor(clicks * conversionRate + getHourNoise(3)),
      };
    })
    .filter(({ spendMicro }) => spendMicro > 0);
}
