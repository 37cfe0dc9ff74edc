import { formatFullDate } from '@/core/dateFormat';
import type { Entitlement, Product } from '@/core/services/billing';

const PERIOD_NAMES: Record<Product['period'], string> = { monthly: 'Monthly', yearly: 'Yearly' };

/** The entitlement does not say whether the plan renews, so its date reads "active until". */
export function describePlan(entitlement: Entitlement, products: readonly Product[], locale: string): string {
  const period = products.find((product) => product.id === entitlement.productId)?.period;
  const planName = period ? PERIOD_NAMES[period] : 'Pro';
  if (!entitlement.isPro) return 'Not active';
  if (entitlement.expiresAt === null) return planName;
  return `${planName} · ${entitlement.inTrial ? 'trial ends' : 'active until'} ${formatFullDate(entitlement.expiresAt, locale)}`;
}
