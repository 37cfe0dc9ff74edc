import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';

import type { Entity } from '@/core/entities';

const ROUTE_LABELS: Record<string, string> = {
  index: 'Home',
  'needs-you': 'Needs You',
  campaigns: 'Campaigns',
  settings: 'Settings',
  history: 'Change history',
  'campaign/[id]': 'Campaign',
  'ad-group/[id]': 'Ad group',
  'ad/[id]': 'Ad',
};

export interface PreviousScreen {
  backLabel: string;
  /** True when the back button returns to the `parent` entity. */
  isParent: boolean;
}

/** Names the screen to which the back button returns. A detail also opens from Home, Needs You and links. */
export function usePreviousScreen(parent?: Entity): PreviousScreen {
  const { key } = useRoute();
  const route = useNavigationState(({ routes }) => routes[routes.findIndex((entry) => entry.key === key) - 1]);
  const params: { id?: string } = route?.params ?? {};
  if (parent && params.id === parent.id) return { backLabel: parent.name, isParent: true };

  const routeName = route?.state?.routes[route.state.index ?? 0]?.name ?? route?.name;
  return { backLabel: ROUTE_LABELS[routeName ?? 'index'] ?? 'Home', isParent: false };
}
