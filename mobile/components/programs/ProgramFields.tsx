import { programStatuses, programTypes, type NewProgram } from '@sro/domain/programs/schemas';
import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { PhotoField } from '@/components/photos/PhotoField';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { SelectField } from '@/components/ui/SelectField';
import { ProductsField } from './ProductsField';
import type { TypedProgram } from './programForm';

interface Props {
  control: Control<z.input<typeof TypedProgram>, unknown, NewProgram>;
  onUploading: (uploading: boolean) => void;
}

export function ProgramFields({ control, onUploading }: Props): ReactElement {
  const { t } = useTranslation();
  const choices = {
    type: programTypes.map((value) => ({ value, label: t(`programs.types.${value}`) })),
    status: programStatuses.map((value) => ({
      value,
      label: t(`programs.statuses.${value}`),
      subtitle: t(`programs.statusHints.${value}`),
    })),
  };

  return (
    <>
      <Card>
        <FormField control={control} name="title" label={t('programs.form.title')} />
        {(['type', 'status'] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field: { value, onChange } }) => (
              <SelectField<string>
                label={t(`programs.form.${name}`)}
                options={choices[name]}
                value={value}
                onChange={onChange}
              />
            )}
          />
        ))}
        {(['start', 'end'] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <DateField
                label={t(`programs.form.${name}`)}
                value={field.value}
                onChange={(day) => field.onChange(day ?? null)}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
      </Card>
      <Card>
        <FormField
          control={control}
          name="discountPct"
          label={t('programs.form.discountPct')}
          hint={t('programs.form.discountHint')}
          inputMode="decimal"
        />
        <FormField
          control={control}
          name="targetQty"
          label={t('programs.form.targetQty')}
          hint={t('programs.form.targetHint')}
          inputMode="numeric"
        />
        <Controller
          control={control}
          name="productIds"
          render={({ field, fieldState }) => (
            <ProductsField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
          )}
        />
      </Card>
      <Card>
        <FormField control={control} name="body" label={t('programs.rules')} multiline />
        <FormField control={control} name="rewardText" label={t('programs.reward')} multiline />
        <Controller
          control={control}
          name="imageUrl"
          render={({ field }) => (
            <PhotoField
              label={t('programs.form.image')}
              purpose="program"
              max={1}
              value={field.value ? [field.value] : []}
              onChange={([url]) => field.onChange(url ?? null)}
              onBusyChange={onUploading}
            />
          )}
        />
      </Card>
    </>
  );
}
