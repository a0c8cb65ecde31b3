import type { AuditEntry } from '@sro/domain/audit/schemas';
import { kindOf } from '@sro/domain/feed/eventTypes';
import type { Attempt, Webhook, WebhookDelivery } from '@sro/domain/webhooks/schemas';
import { changeLabel } from '@/components/backOffice/changeLabel';
import { i18n } from '@/constants/translations/i18n';
import { toast } from '@/utils/toast';

export const stateTones = { active: 'success', failing: 'danger', paused: 'warning', stopped: 'neutral' } as const;
export const statusTones = { pending: 'warning', delivered: 'success', failed: 'danger' } as const;

export function stateOf({ apiKey, paused, failing }: Webhook): keyof typeof stateTones {
  if (apiKey?.revoked) return 'stopped';
  if (paused) return 'paused';
  return failing ? 'failing' : 'active';
}

export function eventLabel(type: WebhookDelivery['type']): string {
  if (type === 'webhook.test') return i18n.t('backOffice.webhooks.testEvent');
  return changeLabel({ kind: kindOf(type), action: type.split('.')[1] as AuditEntry['action'] });
}

export const outcomeLabel = ({ outcome, httpStatus }: Attempt): string =>
  i18n.t(`backOffice.webhooks.outcomes.${outcome}`, { httpStatus });

/** Says how a try that the person asked for went. */
export function toastLastTry({ attempts }: WebhookDelivery): void {
  const last = attempts.at(-1);
  if (last) toast[last.outcome === 'accepted' ? 'success' : 'error'](outcomeLabel(last));
}
