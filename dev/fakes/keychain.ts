import type { Keychain } from '@/core/services/platform';

export interface FakeKeychain extends Keychain {
  items: Record<string, string>;
  /** While true, every method rejects. */
  isLocked: boolean;
}

/** The preview passes `localStorage` as `items`, so that they outlast a reload. */
export function createFakeKeychain(items: Record<string, string> = {}): FakeKeychain {
  function assertUnlocked(key: string): void {
    if (keychain.isLocked) throw new Error(`The keychain is locked, so key ${key} is not accessible`);
  }

  const keychain: FakeKeychain = {
    items,
    isLocked: false,
    async getItem(key) {
      assertUnlocked(key);
      return items[key] ?? null;
    },
    async setItem(key, value) {
      assertUnlocked(key);
      items[key] = value;
    },
    async deleteItem(key) {
      assertUnlocked(key);
      delete items[key];
    },
  };
  return keychain;
}
