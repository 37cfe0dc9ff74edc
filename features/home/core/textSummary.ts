import type { AdAccount } from '@/core/entities';
import type { Formatters } from '@/core/formatters';
import { addCalendarDays } from '@/core/dates';
import type { Dated } from '@/core/loadable';
import { sumMetrics } from '@/core/metrics';
import { getMonthPacing } from '@/core/pacing';
import type { DailyPoint } from '@/core/trend';

interface TextSummaryInput {
  account: AdAccount;
  dailyTotals: Dated<DailyPoint[]>;
  isSample: boolean;
}

/** Names dates instead of "today", since the recipient can read it on another day or in another time zone. */
export function buildTextSummary({ account, dailyTotals, isSample }: TextSummaryInput, formatters: Formatters): string {
  const { value: days, accountDate, fetchedAtMs } = dailyTotals;
  const formatDate = (dayOffset: number): string =>
    formatters.formatAccountDate(addCalendarDays(accountDate, dayOffset));

  function describeDays(points: DailyPoint[]): string {
    const { spendMicro, clicks } = sumMetrics(points);
    return `${formatters.formatMoney(spendMicro)} spent, ${formatters.formatCountedNoun(clicks, 'click')}`;
  }

  const { monthToDateMicro, projectedMicro } = getMonthPacing(days, accountDate);
  const projection = projectedMicro === null ? '' : `, on pace for ${formatters.formatWholeMoney(projectedMicro)}`;

  return [
    `${account.name}: Reddit Ads${isSample ? ' (Sample data)' : ''}`,
    `${formatDate(0)} so far: ${describeDays(days.slice(-1))}`,
    `${formatDate(-1)}: ${describeDays(days.slice(-2, -1))}`,
    `${formatDate(-6)} to ${formatDate(0)}: ${describeDays(days.slice(-7))}`,
    `${formatters.formatMonthName(accountDate)} so far: ${formatters.formatMoney(monthToDateMicro)} spent${projection}`,
    `Amounts in ${account.currency}. Dates in the ${account.timeZone} time zone.`,
    `Updated ${formatters.formatFullDate(fetchedAtMs)}, ${formatters.formatTimeOfDay(fetchedAtMs)}.`,
  ].join('\n');
}
