import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';

/** Returns a function that opens a web address outside the app, and shows a toast when that fails. */
export function useOpenUrl(): (url: string) => void {
  const { browserSession } = useServices();
  const { showToast } = useToast();
  return (url) => {
    browserSession.openUrl(url).catch(() => showToast('Couldn’t open the link. Try again.', 'error'));
  };
}
