import { dateIn } from '@sro/domain/dates';
import { limits } from '@sro/domain/limits';
import type { Link } from '@sro/domain/links/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { cartActions, selectCart } from '@/store/carts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** What follows a cart's lines: the date, the note and a way to start again. */
export function CartDetails({ link: { supplierId, supplier }, locked }: { link: Link; locked: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const cart = useAppSelector((state) => selectCart(state, supplierId));

  return (
    <>
      <DateField
        label={t('cart.requestedDate')}
        placeholder={t('cart.anyDay')}
        value={cart.requestedDate}
        min={dateIn(supplier.timeZone, new Date())}
        onChange={(requestedDate = '') => {
          if (locked || requestedDate === (cart.requestedDate ?? '')) return;
          dispatch(cartActions.detailsChanged({ supplierId, requestedDate: requestedDate || null }));
        }}
      />
      <TextField
        label={t('cart.note')}
        value={cart.note}
        multiline
        maxLength={limits.text}
        readOnly={locked}
        onChangeText={(note) => dispatch(cartActions.detailsChanged({ supplierId, note }))}
      />
      <Button variant="text" danger label={t('cart.clear')} disabled={locked} onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        title={t('cart.clearTitle')}
        message={t('cart.clearMessage')}
        confirmLabel={t('cart.clear')}
        danger
        onConfirm={() => dispatch(cartActions.cartEmptied({ supplierId }))}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
