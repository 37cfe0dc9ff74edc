import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, setLogLevel, updateDoc } from 'firebase/firestore';

import { PROJECT_ID } from '@/dev/backend/addresses';
import { setUpBackendFixture } from '@/test/functions/backendFixture';

const fixture = setUpBackendFixture();
let environment;

const SETTINGS = {
  budgetEnabled: true,
  rejectedEnabled: true,
  stoppedEnabled: false,
  jumpEnabled: true,
  budgetThresholdPct: 90,
  jumpThresholdPct: 50,
};

const DOCUMENTS = {
  'alertSettings/owner': SETTINGS,
  'entitlements/owner': {
    isPro: true,
    productId: 'pacelight.pro.yearly',
    expiresAt: 1_900_000_000_000,
    inTrial: false,
  },
  'purchases/owner': { uid: 'owner' },
  'roles/owner': { isAdmin: true },
  'alertSettings/owner/nested/owner': SETTINGS,
};

const OPERATIONS = {
  get: (firestore, path) => getDoc(doc(firestore, path)),
  list: (firestore, path) => getDocs(collection(firestore, doc(firestore, path).parent.path)),
  create: (firestore, path) => setDoc(doc(firestore, path), DOCUMENTS[path]),
  update: (firestore, path) => updateDoc(doc(firestore, path), DOCUMENTS[path]),
  delete: (firestore, path) => deleteDoc(doc(firestore, path)),
};

const ALLOWED_CASES = [
  ['owner', 'get', 'alertSettings/owner'],
  ['owner', 'create', 'alertSettings/owner'],
  ['owner', 'update', 'alertSettings/owner'],
  ['owner', 'delete', 'alertSettings/owner'],
  ['owner', 'get', 'entitlements/owner'],
];

const DENIED_CASES = ['owner', 'otherUser', 'signedOutClient']
  .flatMap((caller) => Object.keys(OPERATIONS).map((operation) => [caller, operation]))
  .flatMap((pair) => Object.keys(DOCUMENTS).map((path) => [...pair, path]))
  .filter((testCase) => !ALLOWED_CASES.some((allowedCase) => allowedCase.join() === testCase.join()));

function getFirestoreOf(caller) {
  const context =
    caller === 'signedOutClient' ? environment.unauthenticatedContext() : environment.authenticatedContext(caller);
  return context.firestore();
}

async function runOperation(caller, operation, path) {
  if (operation !== 'create') {
    await environment.withSecurityRulesDisabled((context) => OPERATIONS.create(context.firestore(), path));
  }
  return OPERATIONS[operation](getFirestoreOf(caller), path);
}

function saveSettings(settings) {
  return setDoc(doc(getFirestoreOf('owner'), 'alertSettings/owner'), settings);
}

beforeAll(async () => {
  setLogLevel('silent');
  const { host, ports } = fixture.stack.addresses;
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID, firestore: { host, port: ports.firestore } });
});
beforeEach(() => environment.clearFirestore());

test.each(ALLOWED_CASES)('allows %s to %s %s', async (caller, operation, path) => {
  await assertSucceeds(runOperation(caller, operation, path));
});

test.each(DENIED_CASES)('does not allow %s to %s %s', async (caller, operation, path) => {
  await assertFails(runOperation(caller, operation, path));
});

test.each([
  ['budgetThresholdPct', 50],
  ['budgetThresholdPct', 100],
  ['jumpThresholdPct', 10],
  ['jumpThresholdPct', 500],
])('accepts alert settings whose %s is %p', async (key, value) => {
  await assertSucceeds(saveSettings({ ...SETTINGS, [key]: value }));
});

test.each([
  ['budgetThresholdPct', 49],
  ['budgetThresholdPct', 101],
  ['budgetThresholdPct', 90.5],
  ['budgetThresholdPct', '90'],
  ['jumpThresholdPct', 9],
  ['jumpThresholdPct', 501],
  ['jumpThresholdPct', null],
  ['budgetEnabled', 'true'],
  ['rejectedEnabled', 1],
  ['stoppedEnabled', null],
  ['jumpEnabled', {}],
  ['isPro', true],
])('refuses alert settings whose %s is %p', async (key, value) => {
  await assertFails(saveSettings({ ...SETTINGS, [key]: value }));
});

test.each(Object.keys(SETTINGS))('refuses alert settings without %s', async (missingKey) => {
  await assertFails(saveSettings(Object.fromEntries(Object.entries(SETTINGS).filter(([key]) => key !== missingKey))));
});

test.each([{ isPro: true }, { budgetThresholdPct: 101 }])('refuses the alert settings update %p', async (changes) => {
  await saveSettings(SETTINGS);
  await assertFails(updateDoc(doc(getFirestoreOf('owner'), 'alertSettings/owner'), changes));
});
