import { NewApiKey } from '@sro/domain/apiKeys/schemas';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SecretSheet } from '@/components/backOffice/SecretSheet';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { useCreateApiKeyMutation } from '@/services/api/apiKeys';
import { newId } from '@/utils/newId';
import { ScopesField } from './ScopesField';

export function NewKeySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'backOffice.keys' });
  const form = useZodForm(NewApiKey, { id: useState(newId)[0], name: '', scopes: [] });
  const { field, fieldState } = useController({ control: form.control, name: 'scopes' });
  const [createApiKey, { data: issued }] = useCreateApiKeyMutation();
  const { run, busy } = useAction(createApiKey, { form });

  if (issued?.key) return <SecretSheet title={t('ready')} label={t('key')} secret={issued.key} onClose={onClose} />;
  if (issued) {
    return (
      <Sheet visible title={t('add')} onClose={onClose}>
        <Notice tone="warning" message={t('lost')} />
      </Sheet>
    );
  }
  const create = <Button label={t('create')} busy={busy} onPress={() => void form.handleSubmit(run)()} />;
  return (
    <Sheet visible dropsText title={t('add')} onClose={onClose} footer={create}>
      <FormField control={form.control} name="name" label={t('name')} hint={t('nameHint')} autoComplete="off" />
      <ScopesField value={field.value} onChange={field.onChange} invalid={fieldState.invalid} />
    </Sheet>
  );
}
