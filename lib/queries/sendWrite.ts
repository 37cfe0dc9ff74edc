import type { AmountField, Entity, EntityChanges } from '@/core/entities';
import { assertNotAborted, hasErrorCode } from '@/core/requestError';
import type { AdsApi } from '@/core/adsApi';
import { listChangedFields } from '@/lib/reddit/entityChanges';

export type WriteOutcome =
  | { kind: 'applied' }
  /** Nothing was sent, because the user is free or offline. */
  | { kind: 'blocked'; reason: 'notPro' | 'offline' }
  /** Nothing was sent, because the app left the foreground or lost the network first. */
  | { kind: 'dropped' }
  /** A later write replaced this one, or the session ended. The user needs no message. */
  | { kind: 'discarded' }
  /** Nothing was sent, because an amount on Reddit differs from the one that the user saw. */
  | { kind: 'conflict'; currentEntity: Entity }
  | { kind: 'failed'; error: unknown }
  /** The request may have been applied, and the read that would tell failed too. */
  | { kind: 'uncertain'; error: unknown };

export interface WriteRequest {
  /** The entity as the user saw it. Its `accountId` is the account that receives the write. */
  entity: Entity;
  changes: EntityChanges;
}

interface WriteResult {
  outcome: WriteOutcome;
  /** Reddit's state of the entity, when a response held it. */
  currentEntity?: Entity;
}

type WritableValues = { [Field in keyof EntityChanges]?: EntityChanges[Field] | null };

function hasSameValues(first: WritableValues, second: WritableValues, fields: (keyof EntityChanges)[]): boolean {
  return fields.every((field) => first[field] === second[field]);
}

/** Returns the entity on Reddit when someone changed an amount that the request changes too. */
async function findConflict(
  api: AdsApi,
  { entity, changes }: WriteRequest,
  signal: AbortSignal,
): Promise<Entity | null> {
  const amountFields = listChangedFields(changes).filter((field): field is AmountField => field !== 'configuredStatus');
  if (amountFields.length === 0) return null;
  const currentEntity = await api.fetchEntity(entity.accountId, entity, { signal });
  return hasSameValues(currentEntity, entity, amountFields) ? null : currentEntity;
}

async function readUncertainResult(
  api: AdsApi,
  { entity, changes }: WriteRequest,
  error: unknown,
): Promise<WriteResult> {
  const [read] = await Promise.allSettled([api.fetchEntity(entity.accountId, entity)]);
  if (read.status === 'rejected') return { outcome: { kind: 'uncertain', error } };
  const isApplied = hasSameValues(read.value, changes, listChangedFields(changes));
  return { outcome: isApplied ? { kind: 'applied' } : { kind: 'failed', error }, currentEntity: read.value };
}

/** Sends one write, unless `sendSignal` aborts first. It never rejects. */
export async function sendWrite(api: AdsApi, request: WriteRequest, sendSignal: AbortSignal): Promise<WriteResult> {
  const { entity, changes } = request;
  let isSendAttempted = false;
  try {
    assertNotAborted(sendSignal);
    const conflictingEntity = await findConflict(api, request, sendSignal);
    if (conflictingEntity) {
      return { outcome: { kind: 'conflict', currentEntity: conflictingEntity }, currentEntity: conflictingEntity };
    }
    assertNotAborted(sendSignal);
    isSendAttempted = true;
    const currentEntity = await api.updateEntity(entity.accountId, entity, changes, { sendSignal });
    return { outcome: { kind: 'applied' }, currentEntity };
  } catch (error) {
    if (hasErrorCode(error, 'aborted')) return { outcome: { kind: 'dropped' } };
    if (isSendAttempted && hasErrorCode(error, 'network', 'timeout', 'serverError', 'badResponse')) {
      return readUncertainResult(api, request, error);
    }
    return { outcome: { kind: 'failed', error } };
  }
}
