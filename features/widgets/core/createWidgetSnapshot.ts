import type { AccountSummary } from '@/core/accountSummary';
import { formatAccountDate, formatTimeOfDay } from '@/core/dateFormat';
import { getDayEndMs } from '@/core/dates';
import type { AdAccount } from '@/core/entities';
import type { Dated } from '@/core/loadable';
import { formatMoney } from '@/core/money';
import type { NeedsYouItem } from '@/core/needsYou';
import { describeNeedsYouItem } from '@/core/needsYouText';
import { formatCount, MISSING_VALUE } from '@/core/numberFormat';
import { getEntityHref } from '@/core/routes';
import { APP_URL, type WidgetIcon, type WidgetItem, type WidgetSnapshot } from '@/core/widgetSnapshot';

const ITEM_COUNT = 2;
const NEEDS_YOU_URL = `${APP_URL}needs-you`;
const SAMPLE_BADGE = 'Sample';

const ITEM_ICONS = {
  HELD_BILLING: 'billing',
  HELD_VERIFICATION: 'verification',
  SUSPENDED: 'rejected',
  AD_REJECTED: 'rejected',
  BUDGET_NEARLY_SPENT: 'budget',
} satisfies Record<string, WidgetIcon>;

export const UPGRADE_SNAPSHOT: WidgetSnapshot = {
  figures: null,
  message: { icon: 'lock', title: 'Widgets need Pro', detail: 'Tap to upgrade', url: `${APP_URL}paywall` },
};

export const NOT_LOADED_SNAPSHOT: WidgetSnapshot = {
  figures: null,
  message: { icon: 'refresh', title: 'No figures yet', detail: 'Tap to load them', url: APP_URL },
};

function createWidgetItem(item: NeedsYouItem, locale: string): WidgetItem {
  // The spend label already names the day.
  const { title, summary } = describeNeedsYouItem(item, locale, '');
  const detail = summary.trim();
  if (item.kind === 'ACCOUNT_HOLD') return { icon: ITEM_ICONS[item.hold], title, detail, url: NEEDS_YOU_URL };
  const path = getEntityHref(item.entity).pathname.slice(1).replace('[id]', encodeURIComponent(item.entity.id));
  return { icon: ITEM_ICONS[item.kind], title, detail, url: APP_URL + path };
}

function describeItemCount(
  { needsYouItems, isPartial }: AccountSummary,
  locale: string,
): { needsYouCountText: string; needsYouText: string } {
  const itemCount = needsYouItems.length;
  if (itemCount === 0 && isPartial) return { needsYouCountText: MISSING_VALUE, needsYouText: 'Not fully checked' };
  const needsYouCountText = formatCount(itemCount, locale) + (isPartial ? '+' : '');
  if (itemCount === 0) return { needsYouCountText, needsYouText: 'Nothing needs you' };
  return { needsYouCountText, needsYouText: `${needsYouCountText} ${itemCount === 1 ? 'needs' : 'need'} you` };
}

export function createWidgetSnapshot(
  account: AdAccount,
  { value: summary, accountDate, fetchedAtMs }: Dated<AccountSummary>,
  { locale, isSample }: { locale: string; isSample: boolean },
): WidgetSnapshot {
  const spendText = formatMoney(summary.spendTodayMicro, account.currency, locale);
  const dateText = formatAccountDate(accountDate, locale);
  const labelPrefix = isSample ? `${SAMPLE_BADGE} ·` : 'Spent';
  const countTexts = describeItemCount(summary, locale);

  return {
    figures: {
      accountId: account.id,
      accountName: account.name,
      expiresAtMs: getDayEndMs(accountDate, account.timeZone),
      spendLabel: `${labelPrefix} today`,
      datedSpendLabel: `${labelPrefix} ${dateText}`,
      spendText,
      badgeText: isSample ? SAMPLE_BADGE : null,
      ...countTexts,
      emptyText: summary.isPartial
        ? 'Part of this account didn’t load. Tap to check.'
        : 'No holds, rejected ads or spent budgets.',
      items: summary.needsYouItems.slice(0, ITEM_COUNT).map((item) => createWidgetItem(item, locale)),
      inlineText: isSample ? `${SAMPLE_BADGE} · ${spendText}` : `${spendText} · ${countTexts.needsYouText}`,
      updatedText: `Updated ${formatTimeOfDay(fetchedAtMs, locale)}`,
      homeUrl: APP_URL,
      needsYouUrl: NEEDS_YOU_URL,
    },
    message: { icon: 'refresh', title: 'Out of date', detail: 'Tap for today’s spend', url: APP_URL },
  };
}
