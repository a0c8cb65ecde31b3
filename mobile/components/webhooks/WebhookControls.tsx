import type { Webhook } from '@sro/domain/webhooks/schemas';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useDeleteWebhookMutation, useUpdateWebhookMutation } from '@/services/api/webhooks';
import { RotateSecretDialog } from './RotateSecretDialog';
import { WebhookFormSheet } from './WebhookFormSheet';

/** A sheet of what can be done to a webhook, which gives way to the one that is chosen. */
export function WebhookControls({ webhook, onClose }: { webhook: Webhook; onClose: () => void }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'backOffice.webhooks' });
  const { id, version, paused, apiKey } = webhook;
  const [chosen, setChosen] = useState<'edit' | 'rotate' | 'delete'>();
  const [updateWebhook] = useUpdateWebhookMutation();
  const [deleteWebhook] = useDeleteWebhookMutation();
  const update = useAction(updateWebhook, { onDone: onClose });
  const remove = useAction(deleteWebhook, { success: t('deleted'), onDone: () => router.dismissTo('/webhooks') });
  const isLive = !apiKey?.revoked;

  if (chosen === 'edit') return <WebhookFormSheet webhook={webhook} onClose={onClose} />;
  if (chosen === 'rotate') return <RotateSecretDialog id={id} onClose={onClose} />;
  if (chosen === 'delete') {
    return (
      <Dialog
        visible
        danger
        title={t('delete')}
        message={t('deleteMessage')}
        confirmLabel={t('delete')}
        busy={remove.busy}
        onConfirm={() => remove.run(id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={t('manage')} padded={false} onClose={onClose}>
      {isLive && (
        <>
          <Row icon="create-outline" title={t('edit')} onPress={() => setChosen('edit')} />
          <Row
            icon={paused ? 'play-outline' : 'pause-outline'}
            title={t(paused ? 'resume' : 'pause')}
            onPress={() => void update.run({ id, version, paused: !paused })}
          />
          <Row icon="refresh-outline" title={t('rotate')} onPress={() => setChosen('rotate')} />
        </>
      )}
      <Row danger icon="trash-outline" title={t('delete')} onPress={() => setChosen('delete')} />
    </Sheet>
  );
}
