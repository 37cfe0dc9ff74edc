import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';

import type { RenderedApp } from '@/test/helpers/renderApp';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

/** FlashList recycles its cells, so the position of a row is its offset and not its index in the tree. */
function getRowOffset(element: TestInstance | null): number {
  if (!element) return -1;
  const { top, left } = StyleSheet.flatten(element.props.style) ?? {};
  return left === 0 && typeof top === 'number' ? top : getRowOffset(element.parent);
}

/** Returns the names of the mounted entities from their switches, from top to bottom. */
export function listSwitchNames() {
  return screen
    .queryAllByRole('switch')
    .sort((first, second) => getRowOffset(first) - getRowOffset(second))
    .map((element) => element.props.accessibilityLabel);
}

/** Returns the value below a label of a detail screen's spend card. */
export function getFigure(label: string) {
  return screen.getByText(label).parent?.children[1];
}

export async function waitUntilIdle({ runtime }: RenderedApp) {
  // The second pass covers the requests that the first responses enable.
  for (let pass = 0; pass < 2; pass += 1) {
    await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));
    await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
  }
}

/** Returns one sorted line per request, such as "report CAMPAIGN_ID,HOUR" or "GET ads". */
export function listRequests({ reddit }: RenderedApp) {
  return reddit.requests
    .map(({ method, path, body }) =>
      path.endsWith('/reports')
        ? `report ${(body as { data: { breakdowns: string[] } }).data.breakdowns.join()}`
        : `${method} ${path.replace(/^\/ad_accounts\/[^/]+\/|^\//, '').split('/')[0]}`,
    )
    .sort();
}
