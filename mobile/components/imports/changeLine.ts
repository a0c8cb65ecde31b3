import type { FieldChange } from '@sro/domain/audit/schemas';
import { i18n } from '@/constants/translations/i18n';
import { fieldLabel } from './fieldLabel';

export function valueText(field: string, value: string): string {
  if (field === 'archived') return i18n.t(value === 'true' ? 'imports.yes' : 'imports.no');
  return value || i18n.t('imports.empty');
}

export function changeLine({ field, from, to }: FieldChange, label = fieldLabel(field)): string {
  return i18n.t('imports.change', { field: label, from: valueText(field, from), to: valueText(field, to) });
}
