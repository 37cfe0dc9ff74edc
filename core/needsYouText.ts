import { formatMoney } from './money';
import type { AccountHold, NeedsYouItem } from './needsYou';
import { describeRejection } from './rejectionReasons';

export interface NeedsYouText {
  title: string;
  /** One line, for Home, widgets and notifications. */
  summary: string;
  /** The cause and the next step, for the Needs You screen. */
  reason: string;
}

type HoldText = Omit<NeedsYouText, 'title'>;

const ACCOUNT_HOLD_TEXTS: Record<AccountHold, HoldText> = {
  HELD_BILLING: {
    summary: 'Held: no valid payment method',
    reason: 'Add a valid payment method on Reddit. No campaign in this account can run until then.',
  },
  HELD_VERIFICATION: {
    summary: 'Held: identity not verified',
    reason: 'Verify your identity on Reddit. No campaign in this account can run until then.',
  },
  SUSPENDED: {
    summary: 'Account suspended',
    reason: 'Reddit suspended this account. Open Reddit Ads to see why, and to appeal.',
  },
};

export const CAMPAIGN_HOLD_TEXTS: Record<'HELD_BILLING' | 'HELD_VERIFICATION', HoldText> = {
  HELD_BILLING: {
    summary: 'Held: billing details missing',
    reason: 'Add billing details on Reddit to start this campaign.',
  },
  HELD_VERIFICATION: {
    summary: 'Held: identity not verified',
    reason: 'Verify your identity on Reddit to start this campaign.',
  },
};

/** Keeps an initial acronym, such as "URL", in upper case. */
function lowerFirstWord(text: string): string {
  return text.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}

/** `dayPhrase` names the day of a budget's spend: "today", or "on Jan 10" for an earlier account-local date. */
export function describeNeedsYouItem(item: NeedsYouItem, locale: string, dayPhrase: string): NeedsYouText {
  switch (item.kind) {
    case 'ACCOUNT_HOLD':
      return { title: item.account.name, ...ACCOUNT_HOLD_TEXTS[item.hold] };
    case 'HELD_BILLING':
    case 'HELD_VERIFICATION':
      return { title: item.entity.name, ...CAMPAIGN_HOLD_TEXTS[item.kind] };
    case 'AD_REJECTED': {
      const { title, advice } = describeRejection(item.entity.rejectionReason);
      return { title: item.entity.name, summary: `Rejected: ${lowerFirstWord(title)}`, reason: `${title}. ${advice}` };
    }
    case 'BUDGET_NEARLY_SPENT': {
      const spend = formatMoney(item.spendMicro, item.account.currency, locale);
      const budget = formatMoney(item.budgetMicro, item.account.currency, locale);
      const summary = `${spend} of ${budget} ${dayPhrase}`;
      return { title: item.entity.name, summary, reason: summary };
    }
  }
}
