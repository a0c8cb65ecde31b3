import { i18n } from '@/constants/translations/i18n';

/** Days of cover to one decimal, or the dash that stands for no figure. */
export function daysText(days: number | null): string {
  return days === null ? '—' : i18n.t('coverage.days', { count: Math.round(days * 10) / 10 });
}
