import type { ReactElement } from 'react';
import { OutletStockScreen } from './OutletStockScreen';

export function StockTab(): ReactElement {
  return <OutletStockScreen />;
}
