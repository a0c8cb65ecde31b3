import { i18n } from '@/constants/translations/i18n';
import { isNetworkError, isProblem } from '@/services/api/ApiError';
import { fieldErrorText } from './fieldErrorText';
import { shownParams } from './shownParams';

/** Any failure, in words for the person who met it. */
export function errorText(error: unknown): string {
  if (isNetworkError(error)) return i18n.t('errors.network');
  if (!isProblem(error)) return i18n.t('errors.unexpected');
  const [first] = error.errors ?? [];
  if (error.code === 'invalid' && first) return fieldErrorText(first);
  // A newer server may give a code that this app does not know.
  return i18n.t(`errors.${error.code}`, { defaultValue: error.title, replace: shownParams(error.params) });
}
