import type { IconName } from '@/components/Icon';
import { useServices } from '@/contexts/ServicesContext';
import { useOpenUrl } from '@/hooks/useOpenUrl';

/** Returns the props of the link or button that opens the Reddit Ads dashboard. */
export function useRedditAdsAction(): { label: string; icon: IconName; onPress: () => void } {
  const { dashboardUrl } = useServices().settings;
  const openUrl = useOpenUrl();
  return {
    label: 'Open Reddit Ads',
    icon: 'external-link',
    onPress: () => openUrl(dashboardUrl),
  };
}
