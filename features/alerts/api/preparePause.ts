import { DAY_MS } from '@/core/dates';
import type { Entity, EntityRef } from '@/core/entities';
import { runInForeground } from '@/core/runInForeground';
import type { NotificationResponse } from '@/core/services/alerts';
import type { AppLifecycle } from '@/core/services/platform';
import { claimAlertKey } from '@/lib/alerts/alertLog';
import { getCurrentTimeMs, requireSession, type Runtime } from '@/lib/runtime/runtime';

/** Covers a cold start and one read. After that, the user no longer expects the pause. */
const PAUSE_TIMEOUT_MS = 30_000;
/** Shorter than AlertLog's retention, so that a replayed response cannot outlive its claim. */
const MAX_NOTIFICATION_AGE_MS = DAY_MS;

interface PausePreparation {
  status: 'ready' | 'alreadyPaused' | 'expired';
  entity: Entity;
}

/** The response arrives while the operating system is still bringing the app forward. */
function waitForForeground(appLifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => runInForeground(appLifecycle, resolve));
}

/** Android delivers a launch response again when the app is restored from the recents list, so each one is claimed. */
export function claimPauseResponse(runtime: Runtime, { key, postedAtMs }: NotificationResponse): Promise<boolean> {
  return claimAlertKey(runtime.services.database, `pause:${key}:${postedAtMs}`, getCurrentTimeMs(runtime));
}

/** Reads the entity from the notification's own account, and decides whether the pause may still be sent. */
export async function preparePause(
  runtime: Runtime,
  { target, postedAtMs, receivedAtMs }: NotificationResponse,
  entityRef: EntityRef,
): Promise<PausePreparation> {
  const { appLifecycle } = runtime.services;
  const { api, abortController } = requireSession(runtime);
  await waitForForeground(appLifecycle);

  let hasLeftForeground = false;
  const unsubscribe = appLifecycle.onChange((isInForeground) => {
    hasLeftForeground ||= !isInForeground;
  });
  const entity = await api
    .fetchEntity(target.accountId, entityRef, { signal: abortController.signal })
    .finally(unsubscribe);
  if (entity.configuredStatus === 'PAUSED') return { status: 'alreadyPaused', entity };

  await waitForForeground(appLifecycle);
  const nowMs = getCurrentTimeMs(runtime);
  const isLate = nowMs - receivedAtMs > PAUSE_TIMEOUT_MS || nowMs - postedAtMs > MAX_NOTIFICATION_AGE_MS;
  return { status: isLate || hasLeftForeground || abortController.signal.aborted ? 'expired' : 'ready', entity };
}
