import type { IconName } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import type { WidgetIcon } from '@/core/widgetSnapshot';

export const WIDGET_ICONS: Record<WidgetIcon, { name: IconName; color: ColorName }> = {
  billing: { name: 'credit-card', color: 'dangerOnInverse' },
  verification: { name: 'user-x', color: 'dangerOnInverse' },
  rejected: { name: 'slash', color: 'dangerOnInverse' },
  budget: { name: 'pie-chart', color: 'accentOnInverse' },
  lock: { name: 'lock', color: 'accentOnInverse' },
  link: { name: 'link', color: 'accentOnInverse' },
  refresh: { name: 'refresh-cw', color: 'accentOnInverse' },
};
