import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function StockTab(): ReactElement {
  return <Screen section="stock">{null}</Screen>;
}
