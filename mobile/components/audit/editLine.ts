import type { FieldChange } from '@sro/domain/audit/schemas';
import type { Link } from '@sro/domain/links/schemas';
import { changeLine } from '@/components/imports/changeLine';
import { i18n } from '@/constants/translations/i18n';
import { formatDateTime } from '@/utils/format';

const linkStatus = (status: string): string => i18n.t(`links.status.${status as Link['status']}`);

export function editLine(change: FieldChange): string {
  const { field, from, to } = change;
  switch (field) {
    case 'imageUrls':
      return i18n.t('backOffice.audit.photos');
    case 'status':
      return changeLine({ field, from: linkStatus(from), to: linkStatus(to) }, i18n.t('links.outlets.status'));
    case 'total':
      return changeLine(change, i18n.t('orders.detail.total'));
    case 'deliveredAt':
      return changeLine({ field, from: formatDateTime(from), to: formatDateTime(to) }, i18n.t('orders.delivery.time'));
    default:
      return changeLine(change);
  }
}
