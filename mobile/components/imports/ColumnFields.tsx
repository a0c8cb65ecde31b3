import { fieldsOf, type ImportKind } from '@sro/domain/imports/importFields';
import type { Columns, FileLayout } from '@sro/domain/imports/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/SelectField';
import { fieldLabel } from './fieldLabel';

interface Props {
  kind: ImportKind;
  layout: FileLayout;
  chosen?: Columns;
  onChange: (columns: Columns) => void;
}

/** For each of our fields, the file's column that fills it. */
export function ColumnFields({ kind, layout, chosen, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const columns = { ...layout.columns, ...chosen };
  const options = [
    { value: '', label: t('imports.notImported') },
    ...layout.headings.map((value) => ({ value, label: value })),
  ];
  return (
    <>
      {fieldsOf(kind).map(([field]) => (
        <SelectField
          key={field}
          label={fieldLabel(field)}
          placeholder={t('imports.notImported')}
          options={options}
          value={columns[field]}
          onChange={(heading) => onChange({ ...chosen, [field]: heading || null })}
        />
      ))}
    </>
  );
}
