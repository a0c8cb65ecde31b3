import type { ReactElement } from 'react';
import { MonitorScreen } from '@/components/stockMonitor/MonitorScreen';
import { useSession } from '@/hooks/useSession';
import { OutletStockScreen } from './OutletStockScreen';

export function StockTab(): ReactElement {
  return useSession().side === 'supplier' ? <MonitorScreen /> : <OutletStockScreen />;
}
