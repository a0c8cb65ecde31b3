import { exportFormats, mediaTypes, type ExportFormat } from '@sro/domain/exports/schemas';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { downloadOrders } from '@/services/api/orderFiles';
import type { OrderFilters } from '@/services/api/orders';
import { saveFile } from '@/services/saveFile';

/** For the header band. Exports every order that the filters match, not only those loaded. */
export function ExportButton({ filters }: { filters: OrderFilters }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const { run, busy } = useAction(
    async (format: ExportFormat) => {
      const name = `orders-${lightFormat(new Date(), 'yyyy-MM-dd')}.${format}`;
      await saveFile(name, mediaTypes[format], await downloadOrders(filters, format));
    },
    { onDone: close },
  );

  return (
    <>
      <IconButton
        icon="download-outline"
        variant="header"
        label={t('papers.export.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('papers.export.title')} onClose={close}>
        <Text variant="secondary">{t('papers.export.hint')}</Text>
        {busy ? (
          <Loading />
        ) : (
          exportFormats.map((format) => (
            <Button
              key={format}
              variant="outlined"
              label={t(`papers.export.${format}`)}
              onPress={() => void run(format)}
            />
          ))
        )}
      </Sheet>
    </>
  );
}
