import type { AuditEntry } from '@sro/domain/audit/schemas';
import { i18n } from '@/constants/translations/i18n';

export function changeLabel({ kind, action }: Pick<AuditEntry, 'kind' | 'action'>): string {
  return i18n.t(`backOffice.actions.${action}`, { kind: i18n.t(`backOffice.kinds.${kind}`) });
}
