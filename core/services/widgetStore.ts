export interface WidgetStore {
  /** Removes the snapshot, so that the widgets show the not-connected state. */
  clearSnapshot(): Promise<void>;
}
