import {
  formatAccountDate,
  formatAccountHour,
  formatFullDate,
  formatLastUpdated,
  formatMonthName,
  formatTimeOfDay,
  formatWeekday,
} from './dateFormat';
import { formatMoney } from './money';
import { formatShortAmount, formatWholeMoney } from './moneyFormat';
import {
  formatBudgetPercent,
  formatCount,
  formatCountedNoun,
  formatCtr,
  formatPercent,
  formatShortCount,
} from './numberFormat';
import type { Clock } from './services/platform';

/** The formatting functions, bound to one locale, currency and time zone. */
export interface Formatters {
  formatMoney(amountMicro: number | null): string;
  formatWholeMoney(amountMicro: number | null): string;
  formatShortAmount(amountMicro: number): string;
  formatCount(count: number | null): string;
  formatShortCount(count: number | null): string;
  formatCountedNoun(count: number, singularNoun: string): string;
  formatCtr(ctrPct: number | null): string;
  formatPercent(pct: number | null): string;
  formatBudgetPercent(spendMicro: number, budgetMicro: number): string;
  formatTimeOfDay(instantMs: number): string;
  formatLastUpdated(instantMs: number): string;
  formatFullDate(instantMs: number): string;
  formatAccountDate(date: string): string;
  formatWeekday(date: string): string;
  formatMonthName(date: string): string;
  formatAccountHour(instantMs: number): string;
}

interface FormatterOptions {
  currency: string;
  timeZone: string;
  locale: string;
  clock: Pick<Clock, 'getCurrentTime'>;
}

export function createFormatters({ currency, timeZone, locale, clock }: FormatterOptions): Formatters {
  return {
    formatMoney: (amountMicro) => formatMoney(amountMicro, currency, locale),
    formatWholeMoney: (amountMicro) => formatWholeMoney(amountMicro, currency, locale),
    formatShortAmount: (amountMicro) => formatShortAmount(amountMicro, locale),
    formatCount: (count) => formatCount(count, locale),
    formatShortCount: (count) => formatShortCount(count, locale),
    formatCountedNoun: (count, singularNoun) => formatCountedNoun(count, singularNoun, locale),
    formatCtr: (ctrPct) => formatCtr(ctrPct, locale),
    formatPercent: (pct) => formatPercent(pct, locale),
    formatBudgetPercent: (spendMicro, budgetMicro) => formatBudgetPercent(spendMicro, budgetMicro, locale),
    formatTimeOfDay: (instantMs) => formatTimeOfDay(instantMs, locale),
    formatLastUpdated: (instantMs) => formatLastUpdated(instantMs, clock.getCurrentTime().getTime(), locale),
    formatFullDate: (instantMs) => formatFullDate(instantMs, locale),
    formatAccountDate: (date) => formatAccountDate(date, locale),
    formatWeekday: (date) => formatWeekday(date, locale),
    formatMonthName: (date) => formatMonthName(date, locale),
    formatAccountHour: (instantMs) => formatAccountHour(instantMs, timeZone, locale),
  };
}
