import { runBackgroundCheck } from '@/features/alerts/api/runBackgroundCheck';
import { getRuntime } from '@/lib/runtime/runtime';

import type { FakeAlerts } from '../fakes/alerts';
import type { FaultInput } from '../reddit/http/faults';
import type { DevApp } from '../startDevApp';

export interface PanelSection {
  title: string;
  actionsByLabel: Record<string, () => unknown>;
}

type EntityListName = 'campaigns' | 'ads';
type SimulatorEntity = { id: string; name: string; effective_status: string };

const PURCHASE_OUTCOMES = ['grant', 'deny', 'cancel', 'fail', 'pending', 'timeout'] as const;
const SUBSCRIPTION_STATES = ['active', 'cancelled', 'gracePeriod', 'onHold', 'expired', 'refunded'] as const;
const PERMISSION_STATUSES = ['granted', 'denied', 'undetermined'] as const;
const LATENCIES_MS = [0, 300, 2000, 8000];
const HOUR_MS = 3_600_000;

function createActions<Value extends string | number>(
  values: readonly Value[],
  run: (value: Value) => unknown,
): PanelSection['actionsByLabel'] {
  return Object.fromEntries(values.map((value) => [value, () => run(value)]));
}

/** `alerts` is absent on a phone, where notifications and their permission are the real ones. */
export function listPanelSections(
  { services, redditOrigin, store, connectivity }: DevApp,
  alerts?: FakeAlerts,
): PanelSection[] {
  async function sendControl<Result>(method: string, path: string, body?: object): Promise<Result> {
    const init = { method, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
    const response = await fetch(`${redditOrigin}/control${path}`, init);
    const result = await response.json();
    if (!response.ok) throw new Error(`${method} /control${path} returned ${response.status}: ${result.error}`);
    return result;
  }

  async function setOffline(isOffline: boolean): Promise<void> {
    await sendControl('PATCH', '/behavior', { isOffline });
    connectivity.setOnline(!isOffline);
  }

  /** Applies a control request to the selected account's first running entity, and returns that entity's name. */
  async function changeRunningEntity(
    listName: EntityListName,
    method: string,
    pathSuffix: string,
    body: object,
  ): Promise<string> {
    const { session, selectedAccount } = getRuntime(services).store.getState();
    if (session?.mode !== 'connected' || !selectedAccount) throw new Error('Connect a test login first');
    const lists = await sendControl<Record<EntityListName, SimulatorEntity[]>>(
      'GET',
      `/accounts/${selectedAccount.id}/entities`,
    );
    const entity = lists[listName].find(({ effective_status: status }) => status === 'ACTIVE');
    if (!entity) throw new Error(`Account ${selectedAccount.id} has no running ${listName}`);
    await sendControl(method, `/entities/${entity.id}${pathSuffix}`, body);
    return entity.name;
  }

  function addSpend(): Promise<string> {
    const hour = new Date((Math.floor(Date.now() / HOUR_MS) - 1) * HOUR_MS).toISOString();
    return changeRunningEntity('ads', 'POST', '/records', [{ hour, spend: 500e6, impressions: 50_000, clicks: 400 }]);
  }

  const addFault = (fault: FaultInput): Promise<unknown> => sendControl('POST', '/faults', fault);

  return [
    { title: 'Network', actionsByLabel: { Online: () => setOffline(false), Offline: () => setOffline(true) } },
    {
      title: 'Latency in ms',
      actionsByLabel: createActions(LATENCIES_MS, (latencyMs) => sendControl('PATCH', '/behavior', { latencyMs })),
    },
    {
      title: 'Reddit errors',
      actionsByLabel: {
        'Always 500': () => addFault({ type: 'status', status: 500, count: null }),
        'One 429': () => addFault({ type: 'rateLimit', resetSeconds: 5 }),
        'One timeout': () => addFault({ type: 'noResponse' }),
        'Refuse next write': () => addFault({ type: 'status', status: 400, method: 'PATCH' }),
        'Lose next write’s response': () => addFault({ type: 'lostResponse', method: 'PATCH' }),
        'Clear errors': () => sendControl('DELETE', '/faults'),
      },
    },
    {
      title: 'Tokens',
      actionsByLabel: {
        Expire: () => sendControl('POST', '/tokens/expire'),
        Revoke: () => sendControl('POST', '/tokens/revoke'),
      },
    },
    {
      title: 'Selected account',
      actionsByLabel: {
        'Reject an ad': () => changeRunningEntity('ads', 'PATCH', '', { rejection_reason: 'BROKEN_URL' }),
        'Hold a campaign': () =>
          changeRunningEntity('campaigns', 'PATCH', '', { effective_status: 'PENDING_BILLING_INFO' }),
        'Pause a campaign': () => changeRunningEntity('campaigns', 'PATCH', '', { configured_status: 'PAUSED' }),
        'Spend 500 on an ad': addSpend,
      },
    },
    { title: 'Next purchase', actionsByLabel: createActions(PURCHASE_OUTCOMES, store.setNextOutcome) },
    { title: 'Subscription', actionsByLabel: createActions(SUBSCRIPTION_STATES, store.setSubscriptionState) },
    {
      title: 'Store',
      actionsByLabel: { Available: () => store.setAvailable(true), Unavailable: () => store.setAvailable(false) },
    },
    {
      title: 'App',
      actionsByLabel: {
        'Run background check': () => runBackgroundCheck(services),
        'Force test crash': () =>
          setTimeout(() => {
            throw new Error('Test crash from the control panel');
          }),
      },
    },
    ...(alerts
      ? [
          {
            title: 'Notification permission',
            actionsByLabel: createActions(PERMISSION_STATUSES, (status) =>
              Object.assign(alerts, { permissionStatus: status }),
            ),
          },
        ]
      : []),
  ];
}

export function listNotificationSections(alerts: FakeAlerts): PanelSection[] {
  return alerts.notifications.map((notification) => ({
    title: `${notification.title}\n${notification.body}`,
    actionsByLabel: {
      Tap: () => alerts.respondToNotification(notification),
      ...(notification.target?.canPause && { Pause: () => alerts.respondToNotification(notification, 'pause') }),
    },
  }));
}
