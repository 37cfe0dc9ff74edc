import type { AccountCheck } from '@/core/accountCheck';

interface CurrencyTotal {
  currency: string;
  /** Null while no account in this currency is checked. */
  spendMicro: number | null;
}

/** Sums today's spend of the checked accounts per currency. A currency whose accounts all failed is left out. */
export function sumSpendByCurrency(checks: readonly AccountCheck[]): CurrencyTotal[] {
  const totalsMicro = new Map<string, number | null>();
  for (const check of checks) {
    const { currency } = check.account;
    const totalMicro = totalsMicro.get(currency) ?? null;
    if (check.status === 'pending') totalsMicro.set(currency, totalMicro);
    if (check.status === 'checked') totalsMicro.set(currency, (totalMicro ?? 0) + check.summary.value.spendTodayMicro);
  }
  return [...totalsMicro].map(([currency, spendMicro]) => ({ currency, spendMicro }));
}
