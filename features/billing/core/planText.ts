import type { Product } from '@/core/services/billing';

export interface PlanText {
  title: string;
  priceSuffix: string;
  note: string;
  spokenLabel: string;
  actionLabel: string;
  renewalTerms: string;
}

const PERIOD_WORDS = {
  monthly: { title: 'Monthly', unit: 'month' },
  yearly: { title: 'Yearly', unit: 'year' },
} satisfies Record<Product['period'], object>;

export function describePlan({ period, displayPrice, trialDayCount }: Product): PlanText {
  const { title, unit } = PERIOD_WORDS[period];
  const price = `${displayPrice} a ${unit}`;
  const note = trialDayCount ? `First ${trialDayCount} days free` : `Billed ${period}`;
  return {
    title,
    priceSuffix: `/ ${unit}`,
    note,
    spokenLabel: `${title}, ${price}. ${note}`,
    actionLabel: trialDayCount ? `Start ${trialDayCount}-day free trial` : 'Subscribe',
    renewalTerms: `${trialDayCount ? 'Then ' : ''}${price}. Renews until you cancel.`,
  };
}
