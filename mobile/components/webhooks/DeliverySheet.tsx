import type { FullWebhookDelivery, WebhookDelivery } from '@sro/domain/webhooks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Pill } from '@/components/ui/Pill';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { polled, useResendDeliveryMutation, useWebhookDeliveryQuery } from '@/services/api/webhooks';
import { formatDateTime, formatNumber } from '@/utils/format';
import { eventLabel, outcomeLabel, statusTones, toastLastTry } from './webhookLooks';

/** An order of 2,000 lines would be a megabyte of text. */
const BODY_SHOWN = 8000;

export function DeliverySheet({ delivery, onClose }: { delivery: WebhookDelivery; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = useWebhookDeliveryQuery(delivery.id, polled);
  const [resendDelivery] = useResendDeliveryMutation();
  const { run, busy } = useAction(resendDelivery, { onDone: toastLastTry });
  const resend = <Button label={t('backOffice.webhooks.resend')} busy={busy} onPress={() => void run(delivery.id)} />;
  return (
    <Sheet visible title={eventLabel(delivery.type)} onClose={onClose} footer={resend}>
      <QueryState query={query}>{(full) => <DeliveryFacts {...full} />}</QueryState>
    </Sheet>
  );
}

function DeliveryFacts({ status, nextAttemptAt, attempts, body }: FullWebhookDelivery): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'backOffice.webhooks' });
  const text = JSON.stringify(JSON.parse(body), null, 2);
  return (
    <>
      <Pill label={t(`statuses.${status}`)} tone={statusTones[status]} />
      {nextAttemptAt && <Text variant="secondary">{t('nextTry', { time: formatDateTime(nextAttemptAt) })}</Text>}
      {attempts.length > 0 && (
        <Field label={t('tries')}>
          <Card rows>
            {attempts.map((attempt, index) => (
              <Row
                key={index}
                icon={attempt.outcome === 'accepted' ? 'checkmark' : 'close'}
                color={attempt.outcome === 'accepted' ? colors.green : colors.danger}
                title={outcomeLabel(attempt)}
                subtitle={t('tried', { time: formatDateTime(attempt.at), ms: formatNumber(attempt.durationMs) })}
              />
            ))}
          </Card>
        </Field>
      )}
      <Field label={t('body')}>
        <Text variant="caption" selectable>
          {text.length > BODY_SHOWN ? `${text.slice(0, BODY_SHOWN)}…` : text}
        </Text>
      </Field>
    </>
  );
}
