import { phonePersistence } from '@/lib/firebase/phonePersistence';
import { createPhoneServices } from '@/lib/platform/createPhoneServices';

import { startDevApp } from './startDevApp';

export function startPhoneApp(): void {
  startDevApp({ deviceServices: createPhoneServices(), persistence: phonePersistence, storeAccountId: 'phone' });
}
