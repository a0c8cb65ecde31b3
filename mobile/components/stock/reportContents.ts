import { i18n } from '@/constants/translations/i18n';

/** Such as "12 products · 2 photos". */
export function reportContents(lines: number, photos: number): string {
  const parts = [
    lines && i18n.t('stock.products', { count: lines }),
    photos && i18n.t('stock.photos', { count: photos }),
  ];
  return parts.filter(Boolean).join(' · ');
}
