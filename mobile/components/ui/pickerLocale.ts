import { en, registerTranslation } from 'react-native-paper-dates';
import { withRegion } from '@/utils/format';

/** The locale for a date or time picker, so that it orders day and month, and counts hours, as the device does. */
export function pickerLocale(language: string): string {
  const locale = withRegion(language);
  // The pickers look their words up by the whole locale, region included.
  registerTranslation(locale, en);
  return locale;
}
