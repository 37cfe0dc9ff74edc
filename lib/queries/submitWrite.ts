import type { Entity, EntityChanges } from '@/core/entities';
import type { Unsubscribe } from '@/core/services/platform';
import { getEntityKey } from '@/core/structure';
import type { Session } from '@/lib/runtime/appState';
import { selectIsOffline, selectIsPro } from '@/lib/runtime/appState';
import type { Runtime } from '@/lib/runtime/runtime';

import { storeConfirmedEntity } from './confirmedEntities';
import { getScopeKey } from './queryKeys';
import type { WriteOutcome, WriteRequest } from './sendWrite';
import { sendWrite } from './sendWrite';

interface QueuedWrite extends WriteRequest {
  sendController: AbortController;
  isSuperseded: boolean;
  /** Settles when this write and every earlier one for its entity have finished. */
  completion?: Promise<WriteOutcome>;
}

/** The unfinished writes of a session, oldest first. */
const writeQueues = new WeakMap<Session, Set<QueuedWrite>>();

function listEntityWrites(queue: Set<QueuedWrite>, entity: Entity): QueuedWrite[] {
  return [...queue].filter(
    (write) => write.entity.accountId === entity.accountId && getEntityKey(write.entity) === getEntityKey(entity),
  );
}

/** Pending changes are an overlay on the cache, so a failure needs no rollback and SQLite holds only confirmed values. */
function publishPendingChanges({ store }: Runtime, queue: Set<QueuedWrite>, accountId: string): void {
  const pendingChanges: Record<string, EntityChanges> = {};
  for (const { entity, changes } of queue) {
    const key = getEntityKey(entity);
    if (entity.accountId === accountId) pendingChanges[key] = { ...pendingChanges[key], ...changes };
  }
  store.setState((state) => ({
    pendingChangesByAccountId: { ...state.pendingChangesByAccountId, [accountId]: pendingChanges },
  }));
}

/** Aborts `sendController` as soon as the write could only be sent late, or by a user who may not send it. */
function abortWhenUnsendable(
  { services, store }: Runtime,
  session: Session,
  sendController: AbortController,
): Unsubscribe {
  function checkConditions(isInForeground: boolean): void {
    const state = store.getState();
    const isSendable = isInForeground && state.session === session && selectIsPro(state) && !selectIsOffline(state);
    if (!isSendable) sendController.abort();
  }
  const checkCurrentConditions = (): void => checkConditions(services.appLifecycle.isInForeground());
  const subscriptions = [services.appLifecycle.onChange(checkConditions), store.subscribe(checkCurrentConditions)];
  checkCurrentConditions();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function changesOnlyStatus({ changes }: WriteRequest): boolean {
  return Object.keys(changes).every((field) => field === 'configuredStatus');
}

async function runQueuedWrite(
  runtime: Runtime,
  session: Session,
  write: QueuedWrite,
  previousWrite: QueuedWrite | undefined,
): Promise<WriteOutcome> {
  const stopWatching = abortWhenUnsendable(runtime, session, write.sendController);
  await previousWrite?.completion;
  const { outcome, currentEntity } = await sendWrite(session.api, write, write.sendController.signal);
  stopWatching();
  if (session.abortController.signal.aborted) return { kind: 'discarded' };

  if (currentEntity) storeConfirmedEntity(runtime, currentEntity);
  if (outcome.kind === 'uncertain') {
    void runtime.queryClient.invalidateQueries({ queryKey: getScopeKey(write.entity.accountId) });
  }
  return write.isSuperseded && (outcome.kind === 'dropped' || outcome.kind === 'applied')
    ? { kind: 'discarded' }
    : outcome;
}

/**
 * The only path to a write. It shows `changes` on every screen at once, and sends the writes of one entity one at a
 * time. A later status change cancels an earlier one that has not been sent. It never rejects.
 */
export async function submitWrite(runtime: Runtime, request: WriteRequest): Promise<WriteOutcome> {
  const state = runtime.store.getState();
  const { session } = state;
  if (!session || !selectIsPro(state)) return { kind: 'blocked', reason: 'notPro' };
  if (selectIsOffline(state)) return { kind: 'blocked', reason: 'offline' };

  const queue = writeQueues.get(session) ?? new Set();
  writeQueues.set(session, queue);
  const earlierWrites = listEntityWrites(queue, request.entity);
  if (request.changes.configuredStatus) {
    for (const earlierWrite of earlierWrites.filter(changesOnlyStatus)) {
      earlierWrite.isSuperseded = true;
      earlierWrite.sendController.abort();
    }
  }

  const write: QueuedWrite = { ...request, sendController: new AbortController(), isSuperseded: false };
  queue.add(write);
  publishPendingChanges(runtime, queue, request.entity.accountId);
  write.completion = runQueuedWrite(runtime, session, write, earlierWrites.at(-1));
  const outcome = await write.completion;
  queue.delete(write);
  if (!session.abortController.signal.aborted) publishPendingChanges(runtime, queue, request.entity.accountId);
  return outcome;
}
