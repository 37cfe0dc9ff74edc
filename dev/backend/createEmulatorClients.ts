import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClients, type FirebaseClients } from '@/lib/firebase/createFirebaseClients';

import { getOrigin, PROJECT_ID, type BackendAddresses } from './addresses';

export function createEmulatorClients(
  addresses: BackendAddresses,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const options = { apiKey: 'demo-api-key', projectId: PROJECT_ID, appId: 'demo-app-id' };
  const clients = createFirebaseClients({ options, persistence, appName });
  connectAuthEmulator(clients.auth, getOrigin(addresses, 'auth'), { disableWarnings: true });
  connectFunctionsEmulator(clients.functions, addresses.host, addresses.ports.functions);
  connectFirestoreEmulator(clients.firestore, addresses.host, addresses.ports.firestore);
  return clients;
}
