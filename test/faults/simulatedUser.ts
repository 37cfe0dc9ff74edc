import { QueryObserver } from '@tanstack/react-query';

import { applyPendingChanges } from '@/core/structure';
import { createAdListQuery, createStructureQuery } from '@/lib/queries/entityQueries';
import { refreshQueries } from '@/lib/queries/refreshQueries';
import { createRangeMetricsQuery } from '@/lib/queries/reportQueries';
import { submitWrite } from '@/lib/queries/submitWrite';
import { disconnectLogin } from '@/lib/session/endSession';
import { selectAccount } from '@/lib/session/selectAccount';
import { startConnectedSession } from '@/lib/session/startSession';
import { syncEntitlement } from '@/lib/session/syncEntitlement';

export const SPEND_MICRO_BY_ACCOUNT_ID = { north: 11e6, south: 22e6 };

export const ACCOUNTS = Object.keys(SPEND_MICRO_BY_ACCOUNT_ID).map((id) => ({
  id,
  businessId: 'business',
  name: id,
  currency: 'USD',
  timeZone: 'UTC',
  restriction: null,
}));

/** Each entity id starts with its account's id. */
export const LOGIN = {
  id: 'two-accounts',
  accounts: ACCOUNTS.map(({ id }) => {
    const records = [{ hour: '2026-06-17T10:00:00Z', spend: SPEND_MICRO_BY_ACCOUNT_ID[id] }];
    const adGroups = [{ id: `${id}-group`, goal_value: 100e6, ads: [{ id: `${id}-ad`, records }] }];
    return { id, name: id, campaigns: [{ id: `${id}-campaign`, adGroups }] };
  }),
};

/** Uses the runtime as the screens do: it observes the selected account's queries, and awaits nothing that it starts. */
export function createSimulatedUser({ runtime, reddit, services }) {
  const { queryClient, store } = runtime;
  const writes = [];
  const pendingWork = [];
  let unsubscribers = [];

  function listQueries(account) {
    return [
      createStructureQuery(runtime, account),
      createAdListQuery(runtime, account, `${account.id}-group`),
      createRangeMetricsQuery(runtime, account, 'TODAY'),
    ];
  }

  function closeScreens() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    unsubscribers = [];
  }

  async function openAccount(account) {
    await selectAccount(runtime, account);
    closeScreens();
    unsubscribers = listQueries(account).map((query) =>
      new QueryObserver(queryClient, query).subscribe(() => undefined),
    );
  }

  /** Returns what the screens of `account` show. A query without a value contributes nothing. */
  function readScreens(account = store.getState().selectedAccount) {
    const [structure, adList, metrics] = listQueries(account).map(
      ({ queryKey }) => queryClient.getQueryData(queryKey)?.value,
    );
    const pendingChanges = store.getState().pendingChangesByAccountId[account.id];
    const entities = [...(structure?.campaigns ?? []), ...(structure?.adGroups ?? []), ...(adList?.items ?? [])];
    return {
      entities: entities.map((entity) => applyPendingChanges(entity, pendingChanges)),
      spendMicro: metrics?.total.spendMicro,
    };
  }

  function changeEntity(type, getChanges) {
    const entity = readScreens().entities.find((candidate) => candidate.type === type);
    if (!entity) return;
    const write = { entity, changes: getChanges(entity), outcome: null };
    writes.push(write);
    pendingWork.push(submitWrite(runtime, write).then((outcome) => (write.outcome = outcome)));
  }

  async function waitUntilSettled() {
    await Promise.all(pendingWork);
    while (queryClient.isFetching() > 0) await new Promise((resolve) => setImmediate(resolve));
  }

  return {
    writes,
    openAccount,
    readScreens,
    closeScreens,
    waitUntilSettled,
    refreshScreens: () => void pendingWork.push(refreshQueries(runtime)),
    toggleEntity: (type) =>
      changeEntity(type, ({ configuredStatus }) => ({
        configuredStatus: configuredStatus === 'ACTIVE' ? 'PAUSED' : 'ACTIVE',
      })),
    editBudget: (dailyBudgetMicro) => changeEntity('adGroup', () => ({ dailyBudgetMicro })),
    async disconnectAndReconnect() {
      closeScreens();
      await disconnectLogin(runtime);
      await waitUntilSettled();
      const { expiresAtMs, ...tokens } = reddit.issueTokens(LOGIN.id);
      await services.backend.signInWithCustomToken('custom-token');
      await startConnectedSession(runtime, { ...tokens, expiresAt: expiresAtMs, scopes: [] });
      await syncEntitlement(runtime);
      await openAccount(ACCOUNTS[0]);
    },
  };
}
