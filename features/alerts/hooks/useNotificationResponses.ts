import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAppState, useRuntime } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import type { EntityRef } from '@/core/entities';
import { describeRequestError } from '@/core/requestError';
import { getEntityHref } from '@/core/routes';
import type { NotificationResponse } from '@/core/services/alerts';
import { useEntityWrite } from '@/features/editing';
import { selectIsPro } from '@/lib/runtime/appState';
import { reportFailure } from '@/lib/runtime/runtime';
import { selectAccount } from '@/lib/session/selectAccount';

import { findAccount } from '../api/findAccount';
import { claimPauseResponse, preparePause } from '../api/preparePause';

/** Opens a tapped notification's entity in its own account, and carries out the Pause action. */
export function useNotificationResponses(): void {
  const runtime = useRuntime();
  const isLoaded = useAppState((state) => state.isLoaded);
  const { showToast } = useToast();
  const writeEntity = useEntityWrite();

  async function pauseEntity(response: NotificationResponse, entityRef: EntityRef): Promise<void> {
    const { status, entity } = await preparePause(runtime, response, entityRef);
    if (status === 'ready') await writeEntity({ entity, changes: { configuredStatus: 'PAUSED' } });
    else if (status === 'alreadyPaused') showToast(`${entity.name} is already paused`, 'info');
    else showToast(`${entity.name} is still on, because too much time passed. Use its switch to pause it.`, 'error');
  }

  async function handleResponse(response: NotificationResponse): Promise<void> {
    const { accountId, entity, canPause } = response.target;
    const isPause = response.action === 'pause' && canPause;
    if (isPause && !(await claimPauseResponse(runtime, response))) return;

    const account = await findAccount(runtime, accountId);
    if (!account) return showToast('That alert is for an account that your login no longer has.', 'error');
    // The screens in the stack belong to the account that is being left.
    if (router.canDismiss()) router.dismissAll();
    if (!(await selectAccount(runtime, account))) return router.push('/paywall');
    if (!entity) return router.navigate('/needs-you');

    router.push(getEntityHref(entity));
    if (!isPause) return;
    if (selectIsPro(runtime.store.getState())) await pauseEntity(response, entity);
    else router.push('/paywall');
  }

  const onResponse = useEffectEvent((response: NotificationResponse) => {
    const { session } = runtime.store.getState();
    if (!session) return;
    const handling = handleResponse(response).catch((error: unknown) => {
      if (session.abortController.signal.aborted) return;
      const title = response.action === 'pause' ? 'Nothing was paused' : 'Couldn’t open that alert';
      showToast(`${title}. ${describeRequestError(error)}`, 'error');
      throw error;
    });
    void reportFailure(runtime, handling);
  });

  useEffect(() => {
    if (isLoaded) return runtime.services.alerts.onResponse((response) => onResponse(response));
  }, [runtime, isLoaded]);
}
