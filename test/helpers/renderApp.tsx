import { act, screen, waitFor } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/contexts/ServicesContext';

import { createTestServices, type TestServices, type TestServicesOptions } from './createTestServices';
import { addTeardown } from './teardown';

// The router's testing library replaces both with partial mocks, and the real modules run in Jest.
jest.dontMock('react-native-reanimated');
jest.dontMock('react-native-worklets');

export interface RenderedApp extends TestServices {
  getPathname(): string;
  navigateTo(href: Href): Promise<void>;
  goBack(): Promise<void>;
  /** Ends the app and launches it again on the same database, keychain and servers. */
  restart(initialUrl?: string): Promise<RenderedApp>;
}

/** Renders the real routes of `app/` on `testServices`, and resolves when the stored session has loaded. */
export async function renderTestServices(testServices: TestServices, initialUrl = '/'): Promise<RenderedApp> {
  // `renderRouter` turns on fake timers, which would stall HTTP.
  const rendering = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={testServices.services}>{children}</ServicesContext>,
  });
  jest.useRealTimers();
  const { getPathname, unmount } = await rendering;
  addTeardown(unmount);
  // Responses arrive on real timers, outside `act`, and React would warn about each one.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await waitFor(() => expect(testServices.runtime.store.getState().isLoaded).toBe(true));
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));

  return {
    ...testServices,
    getPathname,
    navigateTo: (href) => act(async () => router.navigate(href)),
    goBack: () => act(async () => router.back()),
    async restart(restartUrl) {
      await unmount();
      return renderTestServices(testServices.relaunch(), restartUrl);
    },
  };
}

export async function renderApp({
  initialUrl,
  ...options
}: TestServicesOptions & { initialUrl?: string } = {}): Promise<RenderedApp> {
  return renderTestServices(await createTestServices(options), initialUrl);
}
