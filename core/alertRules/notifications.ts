import type { AdAccount } from '../entities';
import { formatMoney } from '../money';
import { describeNeedsYouItem } from '../needsYouText';
import { formatBudgetPercent, formatCount, formatCountedNoun, formatPercent } from '../numberFormat';
import type { NotificationTarget } from '../services/alerts';
import { getEntityKey } from '../structure';
import { STOP_HOUR_COUNT } from './campaignHours';
import type { Alert, CheckedAccount, StopCause } from './types';

const MAX_SEPARATE_ALERT_COUNT = 3;
/** Keeps the end of a title and the figures of a body inside a notification's visible lines. */
const MAX_NAME_LENGTH = 40;

export interface AlertNotification {
  key: string;
  title: string;
  body: string;
  target: NotificationTarget;
  /** The AlertLog keys of the alerts that it reports. */
  alertKeys: string[];
}

/** One key per kind, entity and account-local date. */
export function getAlertKey({ account, accountDate }: CheckedAccount, alert: Alert): string {
  return `${account.id}:${alert.kind}:${getEntityKey(alert.entity)}:${accountDate}`;
}

function shortenName(name: string): string {
  const characters = [...name];
  return characters.length > MAX_NAME_LENGTH ? `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…` : name;
}

function describeStopCause(cause: StopCause, locale: string): string {
  switch (cause.type) {
    case 'hold':
      return describeNeedsYouItem(cause.item, locale, 'today').summary;
    case 'notDelivering':
      return 'It’s on, but Reddit isn’t showing its ads';
    case 'noImpressions':
      return `No impressions for ${STOP_HOUR_COUNT} hours, against at least ${formatCount(cause.yesterdayImpressions, locale)} in those hours yesterday`;
  }
}

function describeAlert(alert: Alert, { currency }: AdAccount, locale: string): { event: string; detail: string } {
  switch (alert.kind) {
    case 'BUDGET_NEARLY_SPENT':
      return {
        event: `is at ${formatBudgetPercent(alert.spendMicro, alert.budgetMicro, locale)}`,
        detail: describeNeedsYouItem(alert, locale, 'today').summary,
      };
    case 'AD_REJECTED':
      return { event: 'was rejected', detail: describeNeedsYouItem(alert, locale, 'today').reason };
    case 'STOPPED_DELIVERING':
      return { event: 'stopped delivering', detail: describeStopCause(alert.cause, locale) };
    case 'SPEND_JUMP': {
      const { todayMicro, yesterdayMicro } = alert;
      const increasePct = ((todayMicro - yesterdayMicro) * 100) / yesterdayMicro;
      const [today, yesterday] = [todayMicro, yesterdayMicro].map((amount) => formatMoney(amount, currency, locale));
      return {
        event: `is spending ${formatPercent(increasePct, locale)} more`,
        detail: `${today} today, against ${yesterday} in the same hours yesterday`,
      };
    }
  }
}

export function createAlertNotification(checked: CheckedAccount, alert: Alert, locale: string): AlertNotification {
  const { account } = checked;
  const { type, id, name } = alert.entity;
  const { event, detail } = describeAlert(alert, account, locale);
  const key = getAlertKey(checked, alert);
  const canPause = alert.kind === 'BUDGET_NEARLY_SPENT' || alert.kind === 'SPEND_JUMP';
  return {
    key,
    title: `${shortenName(name)} ${event}`,
    body: `${shortenName(account.name)} · ${detail}`,
    target: { accountId: account.id, entity: { type, id }, canPause },
    alertKeys: [key],
  };
}

/** Returns one notification per alert, or one summary when there are more than three. */
export function createNotifications(checked: CheckedAccount, alerts: Alert[], locale: string): AlertNotification[] {
  const notifications = alerts.map((alert) => createAlertNotification(checked, alert, locale));
  if (notifications.length <= MAX_SEPARATE_ALERT_COUNT) return notifications;

  const { account } = checked;
  const alertKeys = notifications.map(({ key }) => key);
  const listedTitles = notifications.slice(0, MAX_SEPARATE_ALERT_COUNT).map(({ title }) => title);
  const remainingCount = formatCount(notifications.length - listedTitles.length, locale);
  return [
    {
      key: `summary:${alertKeys[0]}`,
      title: `${shortenName(account.name)} has ${formatCountedNoun(notifications.length, 'new alert', locale)}`,
      body: [...listedTitles, `and ${remainingCount} more`].join('\n'),
      target: { accountId: account.id, entity: null, canPause: false },
      alertKeys,
    },
  ];
}
