import { afterEach, expect, it } from '@jest/globals';
import { i18n } from '@/constants/translations/i18n';
import { readTypedAnswers } from './typedAnswers';

const question = { id: 'cases', kind: 'number', label: 'Cases a week', required: true } as const;

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['en', '1.250', 1.25],
  ['en', '2,5', 2.5],
  ['en', '1,250', undefined],
  ['vi', '1,250', 1.25],
  ['vi', '0.125', 0.125],
  ['vi', '1.250', undefined],
  ['es', '-1.250', undefined],
])('in %s, the answer %s is read as %s', async (language, cases, number) => {
  await i18n.changeLanguage(language);
  const { answers, errors } = readTypedAnswers([question], { cases });
  expect(answers?.cases).toBe(number);
  expect(errors.get('cases')).toBe(number ? undefined : i18n.t('fieldRules.amount-ambiguous'));
});
