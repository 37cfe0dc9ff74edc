import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';

initializeApp();
setGlobalOptions({ maxInstances: 10, timeoutSeconds: 30 });
