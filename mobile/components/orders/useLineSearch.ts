import type { OrderLine } from '@sro/domain/orders/schemas';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchBox } from '@/components/ui/SearchBox';
import { useMatches } from '@/hooks/useMatches';

const SEARCHABLE_FROM = 15;

const wordsOf = ({ name, sku }: OrderLine): string => `${name} ${sku}`;

/** The lines that match, and the props of a search box where the order is long enough to need one. */
export function useLineSearch(all: OrderLine[]): {
  lines: readonly OrderLine[];
  searchBox?: ComponentProps<typeof SearchBox>;
} {
  const { t } = useTranslation();
  const [value, onChangeText] = useState('');
  return {
    lines: useMatches(all, wordsOf, value),
    searchBox:
      all.length >= SEARCHABLE_FROM ? { value, onChangeText, placeholder: t('orders.detail.findLine') } : undefined,
  };
}
