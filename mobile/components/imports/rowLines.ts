import type { ImportResult } from '@sro/domain/imports/schemas';
import { i18n } from '@/constants/translations/i18n';
import { errorText } from '@/utils/errorText';
import { fieldErrorText } from '@/utils/fieldErrorText';
import { changeLine, valueText } from './changeLine';
import { fieldLabel } from './fieldLabel';

type Refused = ImportResult['errors'][number];
type Accepted = ImportResult['rows'][number];
export type ListedOutcome = Accepted['outcome'] | 'failed';

function faultLines(row: Refused): string[] {
  if (row.code !== 'invalid' || !row.errors) return [errorText(row)];
  return row.errors.map((error) => {
    const [field, value] = [fieldLabel(error.pointer.slice(1)), fieldErrorText(error)];
    return field ? i18n.t('imports.field', { field, value }) : value;
  });
}

function changeLines({ outcome, changes }: Accepted): string[] {
  if (outcome === 'updated') return changes.map((change) => changeLine(change));
  return changes.map(({ field, to }) =>
    i18n.t('imports.field', { field: fieldLabel(field), value: valueText(field, to) }),
  );
}

const isRefused = (row: Refused | Accepted): row is Refused => 'code' in row;

/** Why a row is refused, or what it changes. */
export const rowLines = (row: Refused | Accepted): string[] => (isRefused(row) ? faultLines(row) : changeLines(row));
