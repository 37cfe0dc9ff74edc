import { useSelectedAccount } from '@/contexts/SelectedAccountContext';
import { useServices } from '@/contexts/ServicesContext';
import type { AdAccount } from '@/core/entities';
import { createFormatters, type Formatters } from '@/core/formatters';

/** Returns the formatters for the phone's locale and for `account`, which defaults to the selected account. */
export function useFormatters(account?: Pick<AdAccount, 'currency' | 'timeZone'>): Formatters {
  const { settings, clock } = useServices();
  const selectedAccount = useSelectedAccount();
  const { currency, timeZone } = account ?? selectedAccount;
  return createFormatters({ currency, timeZone, locale: settings.locale, clock });
}
