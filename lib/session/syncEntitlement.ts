import type { Session } from '@/lib/runtime/appState';
import { selectIsOffline } from '@/lib/runtime/appState';
import type { Runtime } from '@/lib/runtime/runtime';

/** Signs in to Firebase again when its user was lost. Purchases, settings sync and deletion need that user. */
export async function ensureBackendUser({ services, store }: Runtime): Promise<void> {
  const { session } = store.getState();
  if (session?.mode === 'connected' && (await services.backend.getUserId()) === null) {
    await session.restoreBackendUser?.();
  }
}

async function loadCachedEntitlement({ services, store }: Runtime, session: Session): Promise<void> {
  const entitlement = await services.billing.getEntitlement();
  if (!session.abortController.signal.aborted) store.setState({ entitlement });
}

async function verifyEntitlement(runtime: Runtime): Promise<void> {
  await ensureBackendUser(runtime);
  await runtime.services.billing.syncEntitlement();
}

/** Updates the store's entitlement. When the verification fails, the cached entitlement applies until it lapses. */
export async function syncEntitlement(runtime: Runtime): Promise<void> {
  const state = runtime.store.getState();
  if (state.session?.mode !== 'connected') return;
  if (!selectIsOffline(state)) await Promise.allSettled([verifyEntitlement(runtime)]);
  await loadCachedEntitlement(runtime, state.session);
}
