import { registerTranslation, type TranslationsType } from 'react-native-paper-dates';
import { i18n } from '@/constants/translations/i18n';
import { withRegion } from '@/utils/format';

// The library has no Vietnamese, so its words are kept with the app's own.
function pickerWords(): TranslationsType {
  const choose = i18n.t('common.chooseDate');
  return {
    selectSingle: choose,
    selectMultiple: choose,
    selectRange: choose,
    save: i18n.t('common.save'),
    close: i18n.t('common.close'),
    notAccordingToDateFormat: (format) => i18n.t('common.picker.format', { format }),
    mustBeHigherThan: (date) => i18n.t('common.picker.after', { date }),
    mustBeLowerThan: (date) => i18n.t('common.picker.before', { date }),
    mustBeBetween: (from, to) => i18n.t('common.picker.between', { from, to }),
    dateIsDisabled: i18n.t('common.picker.disabled'),
    previous: i18n.t('common.picker.previous'),
    next: i18n.t('common.picker.next'),
    typeInDate: i18n.t('common.picker.type'),
    pickDateFromCalendar: i18n.t('common.picker.calendar'),
    hour: i18n.t('common.picker.hour'),
    minute: i18n.t('common.picker.minute'),
  };
}

/** The locale for a date or time picker, so that it orders day and month, and counts hours, as the device does. */
export function pickerLocale(language: string): string {
  const locale = withRegion(language);
  // The pickers look their words up by the whole locale, region included.
  registerTranslation(locale, pickerWords());
  return locale;
}
