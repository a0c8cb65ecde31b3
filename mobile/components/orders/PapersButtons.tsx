import { hasGoods } from '@sro/domain/orders/pickList';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { readFreshOrders } from '@/services/api/orderFiles';
import { printPage, sharePage } from '@/services/printing';
import { toast } from '@/utils/toast';
import { deliveryNotesPage } from './papers/deliveryNotesPage';
import { pickListPage } from './papers/pickListPage';

const papers = [
  { name: 'pickList', icon: 'list-outline', pageOf: pickListPage },
  { name: 'deliveryNotes', icon: 'document-text-outline', pageOf: deliveryNotesPage },
] as const;

interface Job {
  pageOf: typeof pickListPage;
  output: typeof printPage;
}

/** Prints or shares the pick list or the delivery notes of some orders. */
export function PapersButtons({ orderIds }: { orderIds: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const { run, busy } = useAction(
    async ({ pageOf, output }: Job) => {
      const orders = (await readFreshOrders(orderIds)).sort((one, other) => Number(one.number) - Number(other.number));
      if (orders.some(hasGoods)) await output(pageOf(orders));
      else toast.info(t('papers.noGoods'));
    },
    { onDone: close },
  );

  function paperRow({ name, icon, pageOf }: (typeof papers)[number]): ReactElement {
    const paper = t(`papers.${name}.title`);
    const output = sharePage;
    return (
      <Row
        key={name}
        icon={icon}
        title={paper}
        subtitle={t(`papers.${name}.hint`)}
        accessibilityLabel={t('papers.print', { paper })}
        onPress={() => void run({ pageOf, output: printPage })}
        right={
          output ? (
            <IconButton
              icon="share-outline"
              label={t('papers.share', { paper })}
              onPress={() => void run({ pageOf, output })}
            />
          ) : undefined
        }
      />
    );
  }

  return (
    <>
      <IconButton
        icon="print-outline"
        variant="tinted"
        label={t('papers.title')}
        disabled={orderIds.length === 0}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('papers.title')} onClose={close} padded={false}>
        {busy ? <Loading /> : papers.map(paperRow)}
      </Sheet>
    </>
  );
}
