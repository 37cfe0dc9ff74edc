import type { DateWindow } from '@/core/dates';
import type { Formatters } from '@/core/formatters';

export function formatWindow({ firstDate, lastDate }: DateWindow, { formatAccountDate }: Formatters): string {
  return firstDate === lastDate
    ? formatAccountDate(firstDate)
    : `${formatAccountDate(firstDate)} – ${formatAccountDate(lastDate)}`;
}
