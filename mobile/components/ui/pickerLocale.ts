import { en, registerTranslation } from 'react-native-paper-dates';
import { i18n } from '@/constants/translations/i18n';
import { withRegion } from '@/utils/format';

/** The locale for the calendar, so that it names months and orders a date as the device does. */
export function pickerLocale(language: string): string {
  const locale = withRegion(language);
  // The calendar looks its two words up by the whole locale, region included. The library has no Vietnamese.
  registerTranslation(locale, {
    ...en,
    previous: i18n.t('common.picker.previous'),
    next: i18n.t('common.picker.next'),
  });
  return locale;
}
