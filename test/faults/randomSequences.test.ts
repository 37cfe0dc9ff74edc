import { setTimeout as waitForDelay } from 'node:timers/promises';

import fc from 'fast-check';

import { createTestServices } from '@/test/helpers/createTestServices';
import { runTeardown } from '@/test/helpers/teardown';

import { ACCOUNTS, createSimulatedUser, LOGIN, SPEND_MICRO_BY_ACCOUNT_ID } from './simulatedUser';

const SEED = 20270111;
const SEQUENCE_COUNT = 500;

const faults = fc
  .tuple(
    fc.constantFrom('GET', 'POST', 'PATCH'),
    fc.constantFrom(
      { type: 'status', status: 500 },
      { type: 'status', status: 502, body: '<html>Bad gateway</html>' },
      { type: 'status', status: 400 },
      { type: 'rateLimit' },
      { type: 'connectionReset' },
      { type: 'lostResponse' },
      { type: 'lostResponse', status: 503 },
      { type: 'truncatedJson' },
      { type: 'delay', delayMs: 25 },
    ),
    fc.integer({ min: 1, max: 4 }),
  )
  .map(([method, fault, count]) => ({ ...fault, method, count, path: '^/(ad_accounts|campaigns|ad_groups|ads)/' }));

const steps = fc.oneof(
  { weight: 3, arbitrary: fc.tuple(fc.constant('refresh')) },
  { weight: 6, arbitrary: fc.tuple(fc.constant('toggle'), fc.constantFrom('campaign', 'adGroup', 'ad')) },
  { weight: 3, arbitrary: fc.tuple(fc.constant('edit'), fc.constantFrom(4e6, 50e6, 75e6, 120e6)) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('switchAccount'), fc.constantFrom(0, 1)) },
  { weight: 1, arbitrary: fc.tuple(fc.constant('disconnect')) },
  { weight: 1, arbitrary: fc.tuple(fc.constant('expireTokens')) },
  { weight: 4, arbitrary: fc.tuple(fc.constant('addFault'), faults) },
  { weight: 5, arbitrary: fc.tuple(fc.constant('wait'), fc.integer({ min: 1, max: 10 })) },
);

async function runSequence(sequence) {
  const app = await createTestServices({ login: LOGIN, isPro: true });
  const { reddit } = app;
  const user = createSimulatedUser(app);
  const actions = {
    refresh: user.refreshScreens,
    toggle: user.toggleEntity,
    edit: user.editBudget,
    switchAccount: (index) => user.openAccount(ACCOUNTS[index]),
    disconnect: user.disconnectAndReconnect,
    expireTokens: () => reddit.expireAccessTokens(),
    addFault: (fault) => reddit.addFault(fault),
    wait: waitForDelay,
  };
  await user.openAccount(ACCOUNTS[0]);
  await user.waitUntilSettled();
  for (const [name, parameter] of sequence) await actions[name](parameter);
  await user.waitUntilSettled();

  // Only after an uncertain write, of which the user is told, may the app need a refresh to match Reddit.
  reddit.clearFaults();
  const uncertainWrites = user.writes.filter(({ outcome }) => outcome.kind === 'uncertain');
  for (const account of ACCOUNTS.filter(({ id }) => uncertainWrites.some(({ entity }) => entity.accountId === id))) {
    await user.openAccount(account);
    user.refreshScreens();
    await user.waitUntilSettled();
  }
  user.closeScreens();

  const screens = ACCOUNTS.map((account) => ({ accountId: account.id, ...user.readScreens(account) }));
  const shownIds = screens.flatMap(({ entities }) => entities.map(({ id }) => id));
  const result = {
    sequence,
    screens,
    writes: user.writes,
    redditEntities: shownIds.map((id) => reddit.getEntity(id)),
    // A 401 or 429 response proves that the request was not applied, and is the only cause of a repeat.
    patches: reddit.requests.filter(({ method, status }) => method === 'PATCH' && status !== 401 && status !== 429),
    pendingChanges: Object.values(app.runtime.store.getState().pendingChangesByAccountId).flatMap(Object.keys),
  };
  await runTeardown();
  return result;
}

const results = [];

beforeAll(async () => {
  const sequences = fc.sample(fc.array(steps, { minLength: 6, maxLength: 14 }), {
    seed: SEED,
    numRuns: SEQUENCE_COUNT,
  });
  for (const sequence of sequences) results.push(await runSequence(sequence));
}, 900_000);

function findFailingSequences(isCorrect) {
  return results.filter((result) => !isCorrect(result)).map(({ sequence }) => JSON.stringify(sequence));
}

test('the sequences reach every outcome that a Pro user can have', () => {
  const outcomeKinds = results.flatMap(({ writes }) => writes.map(({ outcome }) => outcome.kind));
  expect(new Set(outcomeKinds)).toEqual(new Set(['applied', 'discarded', 'conflict', 'failed', 'uncertain']));
});

test('every shown status and budget equals the simulator’s', () => {
  const isCorrect = ({ screens, redditEntities }) =>
    screens
      .flatMap(({ entities }) => entities)
      .every(
        (entity, index) =>
          entity.configuredStatus === redditEntities[index].configured_status &&
          (entity.dailyBudgetMicro ?? null) === (redditEntities[index].goal_value ?? null),
      );
  expect(findFailingSequences(isCorrect)).toEqual([]);
});

test('every PATCH matches its own write of the user, in the order of that entity', () => {
  function isCorrect({ patches, writes }) {
    let remainingWrites = writes;
    return patches.every(({ path, body }) => {
      const isSameEntity = ({ entity }) => path.endsWith(`/${entity.id}`);
      const index = remainingWrites.findIndex((write) => {
        const data = { configured_status: write.changes.configuredStatus, goal_value: write.changes.dailyBudgetMicro };
        return isSameEntity(write) && JSON.stringify(body) === JSON.stringify({ data });
      });
      remainingWrites = remainingWrites.filter((write, otherIndex) => otherIndex > index || !isSameEntity(write));
      return index >= 0;
    });
  }
  expect(findFailingSequences(isCorrect)).toEqual([]);
});

test('no account shows the entities or spend of another', () => {
  const isCorrect = ({ screens }) =>
    screens.every(
      ({ accountId, entities, spendMicro }) =>
        entities.every(({ id }) => id.startsWith(accountId)) &&
        [undefined, SPEND_MICRO_BY_ACCOUNT_ID[accountId]].includes(spendMicro),
    );
  expect(findFailingSequences(isCorrect)).toEqual([]);
});

test('no optimistic change remains', () => {
  expect(findFailingSequences(({ pendingChanges }) => pendingChanges.length === 0)).toEqual([]);
});
