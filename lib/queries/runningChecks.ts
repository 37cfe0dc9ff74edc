import type { Session } from '@/lib/runtime/appState';

const runningChecks = new WeakMap<Session, Promise<void>>();

/** Calls `runCheck`, unless a background check of `session` is running. Settles with that check. */
export function startOrJoinCheck(session: Session, runCheck: () => Promise<void>): Promise<void> {
  const check = runningChecks.get(session) ?? runCheck().finally(() => runningChecks.delete(session));
  runningChecks.set(session, check);
  return check;
}

/** Resolves when the running background check of `session` has ended, also by a failure. */
export async function waitForRunningCheck(session: Session): Promise<void> {
  await Promise.allSettled([runningChecks.get(session)]);
}
