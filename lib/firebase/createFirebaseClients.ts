import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClients {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
  firestore: Firestore;
}

interface FirebaseClientOptions {
  options: FirebaseOptions;
  /** Where the Firebase user is kept between launches. */
  persistence: Persistence;
  /** Distinguishes several sets of clients in one process. */
  appName?: string;
}

export function createFirebaseClients({ options, persistence, appName }: FirebaseClientOptions): FirebaseClients {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app),
    firestore: getFirestore(app),
  };
}
