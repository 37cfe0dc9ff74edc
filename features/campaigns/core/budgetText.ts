import { getWallClockTime, HOUR_MS } from '@/core/dates';
import type { Formatters } from '@/core/formatters';

export function getUsagePct(spendMicro: number, limitMicro: number): number {
  return limitMicro === 0 ? 0 : (spendMicro * 100) / limitMicro;
}

/** Names the nearest hour in the account's `timeZone`, and says so when the phone's clock differs. */
export function describeExhaustion(exhaustionMs: number, timeZone: string, formatters: Formatters): string {
  const instant = new Date(exhaustionMs + HOUR_MS / 2);
  const isDeviceHour = getWallClockTime(instant, timeZone).getUTCHours() === instant.getHours();
  const hourText = formatters.formatAccountHour(instant.getTime());
  return `At this pace it runs out around ${hourText}${isDeviceHour ? '' : ', account time'}`;
}
