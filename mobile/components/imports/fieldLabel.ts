import type { ImportField } from '@sro/domain/imports/importFields';
import { i18n } from '@/constants/translations/i18n';

/** Empty for a name that is no field of a file. */
export const fieldLabel = (field: string): string =>
  i18n.t(`imports.fields.${field as ImportField}`, { defaultValue: '' });
