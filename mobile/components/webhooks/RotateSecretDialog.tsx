import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SecretSheet } from '@/components/backOffice/SecretSheet';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/useAction';
import { useRotateSecretMutation } from '@/services/api/webhooks';

export function RotateSecretDialog({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'backOffice.webhooks' });
  const [dropOld, setDropOld] = useState(false);
  const [rotateSecret, { data: rotated }] = useRotateSecretMutation();
  const { run, busy } = useAction(rotateSecret);

  if (rotated) return <SecretSheet title={t('rotate')} label={t('secret')} secret={rotated.secret} onClose={onClose} />;
  return (
    <Dialog
      visible
      title={t('rotate')}
      message={t('rotateMessage')}
      confirmLabel={t('rotateConfirm')}
      busy={busy}
      onConfirm={() => run({ id, dropOld })}
      onClose={onClose}
    >
      <Card rows>
        <Row
          multiple
          title={t('dropOld')}
          subtitle={t('dropOldHint')}
          selected={dropOld}
          onPress={() => setDropOld(!dropOld)}
        />
      </Card>
    </Dialog>
  );
}
