import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/ui/MomentField';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  /** When the order was placed. */
  earliest: string;
  placeholder?: string;
}

export function DeliveryTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <MomentField
      {...rest}
      label={t('orders.delivery.day')}
      timeLabel={t('orders.delivery.time')}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
