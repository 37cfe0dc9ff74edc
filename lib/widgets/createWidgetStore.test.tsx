import { AppRegistry } from 'react-native';
import { TextWidget } from 'react-native-android-widget';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { createDatabase } from '@/lib/database/createDatabase';
import { openSqlConnection } from '@/test/helpers/sqlConnection';
import { buildSnapshot } from '@/test/widgets/widgetFixtures';

const appGroupValues = new Map();
const reloadWidget = jest.fn();
// @bacons/apple-targets reads its native module when it is first imported.
globalThis.expo.modules.ExtensionStorage = {
  setString: (key, value, appGroup) => appGroupValues.set(`${appGroup}/${key}`, value),
  remove: (key, appGroup) => appGroupValues.delete(`${appGroup}/${key}`),
  reloadWidget,
};
const { createWidgetStore } = jest.requireActual('./createWidgetStore');

const drawWidgetById = jest.spyOn(AndroidWidget, 'drawWidgetById');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);
jest.spyOn(AndroidWidget, 'getWidgetInfo').mockImplementation(async (widgetName) => [{ widgetName, widgetId: 1 }]);

let store;

beforeEach(() => {
  jest.clearAllMocks();
  appGroupValues.clear();
  store = createWidgetStore(createDatabase(openSqlConnection()), 'group.test');
  store.registerRenderer((snapshot, size) => <TextWidget text={`${size} ${snapshot?.figures.spendText ?? 'empty'}`} />);
});

const listDrawnTexts = () => drawWidgetById.mock.calls.map(([config]) => config.light.props.text);

test('a write stores one JSON string in the App Group and reloads the iOS widgets', async () => {
  await store.writeSnapshot(buildSnapshot());
  expect(JSON.parse(appGroupValues.get('group.test/widgetSnapshot')).figures.spendText).toBe('$1,284.60');
  expect(reloadWidget).toHaveBeenCalledTimes(1);
});

test('a write resolves after both Android widgets are drawn', async () => {
  await store.writeSnapshot(buildSnapshot());
  expect(listDrawnTexts()).toEqual(['small $1,284.60', 'medium $1,284.60']);
});

test('a snapshot survives the round trip with its field order, which detects unchanged writes', async () => {
  await store.writeSnapshot(buildSnapshot());
  expect(JSON.stringify(await store.readSnapshot())).toBe(JSON.stringify(buildSnapshot()));
});

test('a clear that follows an unfinished write leaves every widget empty', async () => {
  await Promise.all([store.writeSnapshot(buildSnapshot()), store.clearSnapshot()]);
  expect(appGroupValues.size).toBe(0);
  expect(await store.readSnapshot()).toBeNull();
  expect(listDrawnTexts().slice(-2)).toEqual(['small empty', 'medium empty']);
});

test('Android’s headless task draws the stored snapshot', async () => {
  await store.writeSnapshot(buildSnapshot());
  drawWidgetById.mockClear();
  const [, getTask] = registerHeadlessTask.mock.calls[0];
  await getTask()({ widgetAction: 'WIDGET_ADDED', widgetName: 'SpendMedium', widgetId: 2 });
  expect(listDrawnTexts()).toEqual(['medium $1,284.60']);
});
