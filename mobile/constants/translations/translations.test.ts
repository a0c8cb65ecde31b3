import { afterEach, describe, expect, it } from '@jest/globals';
import { readTypedAmount } from '@sro/domain/readTypedAmount';
import { fieldError } from '@sro/domain/validation';
import { fieldErrorText } from '@/utils/fieldErrorText';
import { formatDate, formatMoney } from '@/utils/format';
import { i18n } from './i18n';
import { languages } from './languages';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value] as [string, string]] : flatten(value, `${prefix}${key}.`),
  );
}

const textsOf = (language: string) => new Map(flatten(i18n.getResourceBundle(language, 'translation') as object));
const placeholdersOf = (text = '') => [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name).sort();
const english = textsOf('en');

afterEach(() => i18n.changeLanguage('en'));

describe.each(languages)('the texts in %s', (language) => {
  const texts = textsOf(language);

  it('have every English key, in each of the language’s plural forms, and no other', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    expect([...texts.keys()].sort()).toEqual([...new Set(wanted)].sort());
  });

  it('have the placeholders of the English text', () => {
    const differing = [...texts].filter(
      ([key, text]) =>
        String(placeholdersOf(text)) !== String(placeholdersOf(english.get(key.replace(PLURAL, '_other')))),
    );
    expect(differing).toEqual([]);
  });

  it('are not blank, and have their accents composed, as the font draws them best', () => {
    expect([...texts].filter(([, text]) => !text.trim() || text !== text.normalize('NFC'))).toEqual([]);
  });
});

it.each([
  ['en', ['1 product', '12,500 products', '1,000,000 products'], '12.5% off', '€12,345.60', /Mar/],
  ['es', ['1 producto', '12.500 productos', '1.000.000 de productos'], '12,5% dto.', '12.345,60\u00a0€', /^9 mar/],
  ['vi', ['1 sản phẩm', '12.500 sản phẩm', '1.000.000 sản phẩm'], 'Giảm 12,5%', '12.345,60\u00a0€', /^9 thg 3/],
])('writes plurals, numbers, money and dates in %s', async (language, counts, percent, money, date) => {
  await i18n.changeLanguage(language);
  expect([1, 12_500, 1_000_000].map((count) => i18n.t('orders.lineCount', { count }))).toEqual(counts);
  expect(i18n.t('programs.off', { percent: 12.5 })).toBe(percent);
  expect(formatMoney('12345.60', 'EUR')).toBe(money);
  expect(readTypedAmount(money.replace('€', ''), 'EUR')).toEqual({ amount: '12345.60' });
  expect(formatDate('2026-03-09')).toMatch(date);
});

it('writes the days and amounts in a refusal as the language does', async () => {
  await i18n.changeLanguage('es');
  const days = { start: '2026-03-09', end: '2026-04-10' };
  expect(fieldErrorText(fieldError('', { rule: 'outside-program', params: days }))).toMatch(/del 9 mar.* al 10 abr/);
  expect(fieldErrorText(fieldError('', { rule: 'reversal-amount', params: { amount: '-12345.60' } }))).toContain(
    '-12.345,60',
  );
});
