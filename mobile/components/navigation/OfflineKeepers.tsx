import { useEffect, useState, type ReactElement } from 'react';
import { CatalogueKeeper } from '@/components/catalogue/CatalogueKeeper';
import { DebtKeeper } from '@/components/ledger/DebtKeeper';
import { OrderKeeper } from '@/components/orders/OrderKeeper';
import { StockKeeper } from '@/components/stock/StockKeeper';
import { useSession } from '@/hooks/useSession';

/** By then the first screen is drawn and the socket, whose opening outdates every answer, is usually open. */
const HEAD_START_MS = 700;

/** Draws nothing. Saves what the person will need when the signal goes, after the first screen has had its turn. */
export function OfflineKeepers(): ReactElement | null {
  const isOutlet = useSession().side === 'outlet';
  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!hasWaited) return null;

  return (
    <>
      {isOutlet && <CatalogueKeeper />}
      {isOutlet && <DebtKeeper />}
      {isOutlet && <StockKeeper />}
      <OrderKeeper />
    </>
  );
}
