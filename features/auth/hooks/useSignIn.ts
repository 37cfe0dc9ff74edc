import { useLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppState, useRuntime } from '@/contexts/ServicesContext';

import type { SignInStatus } from '../api/createSignInFlow';
import { createSignInFlow } from '../api/createSignInFlow';

export function useSignIn(): { status: SignInStatus; startSignIn(): Promise<void> } {
  const runtime = useRuntime();
  const [flow] = useState(() => createSignInFlow(runtime));
  const isSignInRequested = useAppState((state) => state.isSignInRequested);
  const linkUrl = useLinkingURL();

  useEffect(() => {
    if (!isSignInRequested) return;
    runtime.store.setState({ isSignInRequested: false });
    void flow.startSignIn();
  }, [runtime, flow, isSignInRequested]);

  useEffect(() => {
    if (linkUrl) void flow.handleLink(linkUrl);
  }, [flow, linkUrl]);

  return { status: useStore(flow.statusStore), startSignIn: flow.startSignIn };
}
