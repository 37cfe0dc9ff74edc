import type { WidgetSnapshot } from '../widgetSnapshot';
import type { Unsubscribe } from './platform';

export type WidgetSize = 'small' | 'medium';

/** Returns a tree of react-native-android-widget elements. */
export type WidgetRenderer = (snapshot: WidgetSnapshot | null, size: WidgetSize) => React.JSX.Element;

/** Writes take effect in the order of the calls. */
export interface WidgetStore {
  readSnapshot(): Promise<WidgetSnapshot | null>;
  /** Stores `snapshot` and redraws the widgets. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Removes the snapshot, so that the widgets show the not-connected state. */
  clearSnapshot(): Promise<void>;
  /** Defines Android's widget task. The entry calls it synchronously, at module scope. */
  registerRenderer(renderer: WidgetRenderer): void;
  onChange(listener: () => void): Unsubscribe;
}
