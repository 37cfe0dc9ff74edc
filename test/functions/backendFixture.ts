import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, doc, getDoc, getFirestore, setLogLevel } from 'firebase/firestore/lite';

import { getOrigin, PROJECT_ID } from '@/dev/backend/addresses';
import { createEmulatorClients } from '@/dev/backend/createEmulatorClients';
import { startBackendStack, type BackendStack } from '@/dev/backend/startBackendStack';
import { createStoreControl } from '@/dev/stores/createStoreControl';
import { createBackend } from '@/lib/firebase/createBackend';

const START_TIMEOUT_MS = 180_000;

/** The first call of each function starts its process, which can be slow on a busy machine. */
const CALL_TIMEOUT_MS = 50_000;

/** The emulators treat this bearer token as an administrator. */
const ADMIN_TOKEN = 'owner';

/** Runs the emulators and simulators for the calling test file. The result is usable inside hooks and tests. */
export function setUpBackendFixture() {
  let stack: BackendStack;

  beforeAll(async () => {
    setLogLevel('silent');
    stack = await startBackendStack();
  }, START_TIMEOUT_MS);
  afterAll(async () => {
    // This includes the apps of a rules test environment, whose `cleanup` would then fail.
    await Promise.all(getApps().map(deleteApp));
    await stack?.close();
  });

  function createDeviceBackend({ timeoutMs = CALL_TIMEOUT_MS } = {}) {
    return createBackend(() => createEmulatorClients(stack.addresses, inMemoryPersistence, randomUUID()), {
      timeoutMs,
    });
  }

  async function postAsAdmin(url: string, body: object) {
    const headers = { Authorization: `Bearer ${ADMIN_TOKEN}`, 'Content-Type': 'application/json' };
    const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
    expect(response.status).toBe(200);
    return response.json();
  }

  return {
    get stack() {
      return stack;
    },
    get stores() {
      return createStoreControl(stack.storeSimulatorUrl);
    },
    createBackend: createDeviceBackend,
    async createConnectedUser() {
      const uid = randomUUID();
      const backend = createDeviceBackend();
      // The Auth emulator accepts plain JSON as a custom token.
      await backend.signInWithCustomToken(JSON.stringify({ uid }));
      return { backend, uid };
    },
    async readDocument(path: string) {
      const { host, ports } = stack.addresses;
      const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, randomUUID()));
      connectFirestoreEmulator(firestore, host, ports.firestore, { mockUserToken: ADMIN_TOKEN });
      return (await getDoc(doc(firestore, path))).data() ?? null;
    },
    async listCollectionIds(): Promise<string[]> {
      const databaseUrl = `${getOrigin(stack.addresses, 'firestore')}/v1/projects/${PROJECT_ID}/databases/(default)`;
      return (await postAsAdmin(`${databaseUrl}/documents:listCollectionIds`, {})).collectionIds ?? [];
    },
    async hasAuthUser(uid: string): Promise<boolean> {
      const projectUrl = `${getOrigin(stack.addresses, 'auth')}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}`;
      return 'users' in (await postAsAdmin(`${projectUrl}/accounts:lookup`, { localId: [uid] }));
    },
  };
}
