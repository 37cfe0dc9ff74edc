import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree';

import { createFakeWidgetStore } from '@/dev/fakes/widgetStore';
import { registerWidgetHandler } from '@/features/widgets/api/registerWidgetHandler';
import { NOT_LOADED_SNAPSHOT, UPGRADE_SNAPSHOT } from '@/features/widgets/core/createWidgetSnapshot';
import { createTestClock } from '@/test/helpers/testClock';

import { buildSnapshot } from './widgetFixtures';

const FIGURE_TEXTS = ['SPENT JUN 17', '$1,284.60', 'Shop', '3 need you', 'Updated 2:41 PM'];

function flattenTree(node) {
  return [node.props, ...(node.children ?? []).flatMap(flattenTree)];
}

function drawWidget(snapshot, size, currentTime = '2026-06-18T03:59:59Z') {
  const widgetStore = createFakeWidgetStore();
  registerWidgetHandler({ widgetStore, clock: createTestClock(currentTime) });
  const nodes = flattenTree(buildWidgetTree(widgetStore.renderer(snapshot, size)));
  return {
    texts: nodes.flatMap((props) => props.text?.replace(/\s/g, ' ') ?? []),
    links: nodes.filter((props) => props.clickAction === 'OPEN_URI').map((props) => props.clickActionData.uri),
  };
}

test('the small widget shows the figures and opens Home', () => {
  expect(drawWidget(buildSnapshot(), 'small')).toEqual({ texts: FIGURE_TEXTS, links: ['pacelight:///'] });
});

test('the medium widget adds the first two items, each with its link', () => {
  expect(drawWidget(buildSnapshot(), 'medium')).toEqual({
    texts: [...FIGURE_TEXTS, 'Launch', 'Held: billing details missing', 'Video', 'Rejected: broken link'],
    links: ['pacelight:///', 'pacelight:///campaign/c1', 'pacelight:///ad/a1'],
  });
});

describe.each(['small', 'medium'])('the %s widget', (size) => {
  test('says when nothing needs the user', () => {
    expect(drawWidget(buildSnapshot({ needsYouItems: [] }), size).texts).toContain('Nothing needs you');
  });

  test('badges sample figures', () => {
    expect(drawWidget(buildSnapshot({ isSample: true }), size).texts[0]).toBe('SAMPLE · JUN 17');
  });

  test('removes the figures at the account’s midnight', () => {
    const { texts } = drawWidget(buildSnapshot(), size, '2026-06-18T04:00:00Z');
    expect(texts).toEqual(['Out of date', 'Tap for today’s spend']);
  });

  test.each([
    ['Widgets need Pro', 'Tap to upgrade', 'pacelight:///paywall', UPGRADE_SNAPSHOT],
    ['No figures yet', 'Tap to load them', 'pacelight:///', NOT_LOADED_SNAPSHOT],
    ['Not connected', 'Tap to connect', 'pacelight:///', null],
  ])('shows "%s"', (title, detail, link, snapshot) => {
    expect(drawWidget(snapshot, size)).toEqual({ texts: [title, detail], links: [link] });
  });
});
