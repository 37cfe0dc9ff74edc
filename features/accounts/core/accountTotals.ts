import type { AccountCheck } from '@/core/accountCheck';

interface CurrencyTotal {
  currency: string;
  spendMicro: number;
}

/** Sums today's spend of the checked accounts per currency, in the order of each currency's first account. */
export function sumSpendByCurrency(checks: readonly AccountCheck[]): CurrencyTotal[] {
  const currencies = new Set(checks.map(({ account }) => account.currency));
  const checkedAccounts = checks.filter((check) => check.status === 'checked');

  return [...currencies].flatMap((currency) => {
    const amountsMicro = checkedAccounts
      .filter(({ account }) => account.currency === currency)
      .map(({ summary }) => summary.value.spendTodayMicro);
    return amountsMicro.length === 0
      ? []
      : [{ currency, spendMicro: amountsMicro.reduce((sum, amount) => sum + amount) }];
  });
}
