import { describeRequestError, hasErrorCode } from '@/core/requestError';
import type { WriteOutcome, WriteRequest } from '@/lib/queries/sendWrite';

const MAX_NAME_LENGTH = 48;

type FailedOutcome = Exclude<WriteOutcome, { kind: 'applied' | 'discarded' }>;

/** A long name would push the reason out of a toast. */
function truncateName(name: string): string {
  const characters = Array.from(name);
  return characters.length > MAX_NAME_LENGTH ? `${characters.slice(0, MAX_NAME_LENGTH).join('').trimEnd()}…` : name;
}

/** Contains no amount, because the toast can appear after a switch to another account. */
export function describeAppliedWrite({ entity, changes }: WriteRequest): string {
  const name = truncateName(entity.name);
  if (changes.configuredStatus === undefined) return `Changes to ${name} saved`;
  return changes.configuredStatus === 'PAUSED' ? `${name} paused` : `${name} turned on`;
}

function describeWriteError(error: unknown): string {
  if (hasErrorCode(error, 'forbidden')) {
    return 'Your Reddit login can view this account but not change it. Ask an admin of the account for edit access.';
  }
  if (hasErrorCode(error, 'refused', 'serverError') && error.serverMessage)
    return `Reddit says: ${error.serverMessage}`;
  return describeRequestError(error);
}

export function describeFailureReason(outcome: FailedOutcome): string {
  switch (outcome.kind) {
    case 'blocked':
      return outcome.reason === 'offline'
        ? 'You’re offline. Try again once you’re connected.'
        : 'This needs Pacelight Pro.';
    case 'dropped':
      return 'You left the app or lost the connection before it was sent, so nothing changed.';
    case 'conflict':
      return 'Someone changed the amount on Reddit first, so yours wasn’t sent.';
    case 'uncertain':
      return 'Reddit didn’t answer, so it may have gone through. Refresh to check.';
    case 'failed':
      return describeWriteError(outcome.error);
  }
}

export function describeFailedWrite({ entity, changes }: WriteRequest, outcome: FailedOutcome): string {
  const statusAction = changes.configuredStatus === 'PAUSED' ? 'pause' : 'turn on';
  const action = changes.configuredStatus === undefined ? 'save' : statusAction;
  const verbPhrase = outcome.kind === 'uncertain' ? 'confirm the change to' : action;
  return `Couldn’t ${verbPhrase} ${truncateName(entity.name)}. ${describeFailureReason(outcome)}`;
}
