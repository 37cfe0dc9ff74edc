import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';

import { ControlPanel } from '../panel/ControlPanel';
import { listNotificationSections, listPanelSections, type PanelSection } from '../panel/panelActions';

const MIN_FRAMED_WINDOW_WIDTH = 800;
const POLL_INTERVAL_MS = 1000;

/** Lists what a phone would show outside the app: notifications, opened links and shared content. */
function listOutputSections(): PanelSection[] {
  const { alerts, openedUrls, shareSheet } = window.pacelight;
  const outputTitles = [
    ...openedUrls.slice(-1).map((url) => `Last link: ${url}`),
    ...shareSheet.sharedTexts.slice(-1).map((text) => `Last shared text:\n${text}`),
    ...shareSheet.sharedFiles
      .slice(-1)
      .map(({ fileName, content }) => `Last shared file: ${fileName}\n${content.slice(0, 300)}`),
  ];
  return [...listNotificationSections(alerts), ...outputTitles.map((title) => ({ title, actionsByLabel: {} }))];
}

function PreviewPanel(): ReactElement {
  const [outputSections, setOutputSections] = useState<PanelSection[]>([]);

  useEffect(() => {
    const intervalId = setInterval(() => setOutputSections(listOutputSections()), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <ControlPanel sections={[...outputSections, ...listPanelSections(window.pacelight, window.pacelight.alerts)]} />
  );
}

/** A wide window shows the app at a phone's size, beside the control panel. A narrow one shows only the app. */
export function PreviewFrame({ children }: { children?: ReactNode }): ReactElement {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  const { page, border } = useColors();

  return (
    <View style={[styles.fill, isFramed && [styles.window, { backgroundColor: page }]]}>
      <View style={isFramed ? [styles.column, styles.phone, { borderColor: border }] : styles.fill}>{children}</View>
      {isFramed && (
        <View style={[styles.column, styles.panel]}>
          <PreviewPanel />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  window: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  column: { height: '100%', maxHeight: 848 },
  phone: { width: 394, borderWidth: 2, borderRadius: 28, overflow: 'hidden' },
  panel: { flex: 1, maxWidth: 640 },
});
