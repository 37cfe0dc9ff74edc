import { useAppState, useRuntime } from '@/contexts/ServicesContext';
import type { Preferences } from '@/core/preferences';
import { selectIsOffline, selectIsPro, selectIsSample } from '@/lib/runtime/appState';
import { reportFailure } from '@/lib/runtime/runtime';
import { updatePreferences } from '@/lib/session/preferences';

/** In sample mode this is the "Try Pro" flag. */
export function useIsPro(): boolean {
  return useAppState(selectIsPro);
}

export function useIsSample(): boolean {
  return useAppState(selectIsSample);
}

export function useIsOffline(): boolean {
  return useAppState(selectIsOffline);
}

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const runtime = useRuntime();
  const value = useAppState((state) => state.preferences[key]);
  return [value, (newValue) => void reportFailure(runtime, updatePreferences(runtime, { [key]: newValue }))];
}
