export type Unsubscribe = () => void;

export interface Clock {
  getCurrentTime(): Date;
  /** Resolves after `delayMs`, or as soon as `signal` aborts. */
  waitFor(delayMs: number, signal?: AbortSignal): Promise<void>;
}

export interface Connectivity {
  /** Resolves to false only when the device is known to have no network. */
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  onChange(listener: (isInForeground: boolean) => void): Unsubscribe;
}

/** Every method rejects while the keychain is locked. A rejected read does not mean that the key is absent. */
export interface Keychain {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

/** A migrated SQLite database. Statements run in the order of the calls. */
export interface Database {
  /** Returns the number of changed rows. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<number>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface BrowserSession {
  /** The app link to which the sign-in helper returns. */
  returnUrl: string;
  /** Resolves to the return link, or to null when the session closed without one. */
  openAuthSession(authorizeUrl: string): Promise<string | null>;
  openUrl(url: string): Promise<void>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareCsv(fileName: string, content: string): Promise<void>;
  /** Deletes the file that `shareCsv` left on the phone. */
  deleteSharedFiles(): Promise<void>;
}
