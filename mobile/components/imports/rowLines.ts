import type { ImportResult } from '@sro/domain/imports/schemas';
import { i18n } from '@/constants/translations/i18n';
import { errorText } from '@/utils/errorText';
import { fieldErrorText } from '@/utils/fieldErrorText';
import { fieldLabel } from './fieldLabel';

type Refused = ImportResult['errors'][number];
type Accepted = ImportResult['rows'][number];
export type ListedOutcome = Accepted['outcome'] | 'failed';

function valueText(field: string, value: string): string {
  if (field === 'archived') return i18n.t(value === 'true' ? 'imports.yes' : 'imports.no');
  return value || i18n.t('imports.empty');
}

function faultLines(row: Refused): string[] {
  if (row.code !== 'invalid' || !row.errors) return [errorText(row)];
  return row.errors.map((error) => {
    const [field, value] = [fieldLabel(error.pointer.slice(1)), fieldErrorText(error)];
    return field ? i18n.t('imports.field', { field, value }) : value;
  });
}

function changeLines({ outcome, changes }: Accepted): string[] {
  return changes.map(({ field: name, from, to }) => {
    const [field, value] = [fieldLabel(name), valueText(name, to)];
    if (outcome === 'created') return i18n.t('imports.field', { field, value });
    return i18n.t('imports.change', { field, from: valueText(name, from), to: value });
  });
}

const isRefused = (row: Refused | Accepted): row is Refused => 'code' in row;

/** Why a row is refused, or what it changes. */
export const rowLines = (row: Refused | Accepted): string[] => (isRefused(row) ? faultLines(row) : changeLines(row));
