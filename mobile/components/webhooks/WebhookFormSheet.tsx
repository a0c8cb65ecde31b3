import { eventTypes, type EventType } from '@sro/domain/feed/eventTypes';
import { NewWebhook, type Webhook } from '@sro/domain/webhooks/schemas';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SecretSheet } from '@/components/backOffice/SecretSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { useCreateWebhookMutation, useUpdateWebhookMutation } from '@/services/api/webhooks';
import { newId } from '@/utils/newId';
import { eventLabel } from './webhookLooks';

const USUAL: EventType[] = ['order.created', 'order.updated'];
const offered = [...new Set([...USUAL, ...eventTypes])];

/** Edits the webhook that it is given, or else makes one and shows its secret. */
export function WebhookFormSheet({ webhook, onClose }: { webhook?: Webhook; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const form = useZodForm(NewWebhook, { url: webhook?.url ?? '', eventTypes: webhook?.eventTypes ?? USUAL });
  const { field, fieldState } = useController({ control: form.control, name: 'eventTypes' });
  const [createWebhook, { data: created }] = useCreateWebhookMutation();
  const [updateWebhook] = useUpdateWebhookMutation();
  const create = useAction(createWebhook, { form });
  const update = useAction(updateWebhook, { form, success: t('common.saved'), onDone: onClose });
  const save = form.handleSubmit((fields) =>
    webhook ? update.run({ ...fields, id: webhook.id, version: webhook.version }) : create.run({ ...fields, id }),
  );

  function eventRow(type: EventType): ReactElement {
    const isOn = field.value.includes(type);
    const toggled = isOn ? field.value.filter((other) => other !== type) : [...field.value, type];
    return <Row key={type} multiple title={eventLabel(type)} selected={isOn} onPress={() => field.onChange(toggled)} />;
  }

  if (created) {
    const label = t('backOffice.webhooks.secret');
    return <SecretSheet title={t('backOffice.webhooks.add')} label={label} secret={created.secret} onClose={onClose} />;
  }
  const footer = (
    <>
      {fieldState.error?.message ? <Notice tone="danger" message={t('backOffice.webhooks.chooseOne')} /> : null}
      <Button
        label={t(webhook ? 'common.save' : 'backOffice.webhooks.create')}
        busy={create.busy || update.busy}
        onPress={() => void save()}
      />
    </>
  );
  return (
    <Sheet
      visible
      dropsText
      title={t(`backOffice.webhooks.${webhook ? 'edit' : 'add'}`)}
      onClose={onClose}
      footer={footer}
    >
      <FormField
        control={form.control}
        name="url"
        label={t('backOffice.webhooks.url')}
        hint={t('backOffice.webhooks.urlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Field label={t('backOffice.webhooks.events')}>
        <Card rows>{offered.map(eventRow)}</Card>
      </Field>
    </Sheet>
  );
}
