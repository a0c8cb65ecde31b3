import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Scanner } from './Scanner';

interface Props {
  onScanned: (barcode: string) => void;
  /** Only the icon, to sit beside a search box. */
  compact?: boolean;
}

export function ScanButton({ onScanned, compact }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const opener = { icon: 'barcode-outline', label: t('scanning.scan'), onPress: () => setOpen(true) } as const;
  return (
    <>
      {compact ? <IconButton variant="tinted" {...opener} /> : <Button variant="outlined" {...opener} />}
      <Sheet visible={open} title={opener.label} onClose={() => setOpen(false)}>
        <Scanner
          onScanned={(barcode) => {
            setOpen(false);
            onScanned(barcode);
          }}
        />
      </Sheet>
    </>
  );
}
