import { fieldError } from '@sro/domain/validation';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/ui/MomentField';
import { fieldErrorText } from '@/utils/fieldErrorText';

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
  // Once cleared, `field.value` falls back to the value that the field was mounted with.
  const value = useWatch({ control, name });
  // The schema's own message for a missing time is about its format, which a picker makes meaningless.
  const error = value ? fieldState.error?.message : fieldErrorText(fieldError('', { rule: 'required' }));
  return (
    <MomentField
      {...rest}
      label={t('orders.delivery.day')}
      timeLabel={t('orders.delivery.time')}
      value={value}
      onChange={field.onChange}
      error={fieldState.error && error}
    />
  );
}
