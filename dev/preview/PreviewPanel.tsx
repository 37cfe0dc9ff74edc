import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ControlPanel } from '../panel/ControlPanel';
import { listNotificationSections, listPanelSections, type PanelSection } from '../panel/panelActions';

/** Matches the media query in public/index.html. */
const MIN_WINDOW_WIDTH = 800;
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

export function PreviewPanel(): ReactElement | null {
  const { width } = useWindowDimensions();
  const [outputSections, setOutputSections] = useState<PanelSection[]>([]);

  useEffect(() => {
    const intervalId = setInterval(() => setOutputSections(listOutputSections()), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  if (width < MIN_WINDOW_WIDTH) return null;
  return (
    <ControlPanel sections={[...outputSections, ...listPanelSections(window.pacelight, window.pacelight.alerts)]} />
  );
}
