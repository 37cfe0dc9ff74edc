export type CrashSource = 'render' | 'global' | 'unhandledRejection' | 'handled';

export interface CrashReporter {
  /** The reporter sends nothing until this is called with true. */
  setEnabled(isEnabled: boolean): void;
  /** Scrubs `error` and sends it. Never rejects. */
  reportError(error: unknown, source: CrashSource): Promise<void>;
}
