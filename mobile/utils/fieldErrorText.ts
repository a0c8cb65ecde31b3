import type { FieldError } from '@sro/domain/errors';
import { i18n } from '@/constants/translations/i18n';
import { shownParams } from './shownParams';

/** A newer server may name a rule that this app does not know, so its own wording is the default. */
export function fieldErrorText({ rule, params, detail }: Omit<FieldError, 'pointer'>): string {
  return i18n.t(`fieldRules.${rule}`, { defaultValue: detail, replace: shownParams(params) });
}
