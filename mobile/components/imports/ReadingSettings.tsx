import type { ErrorCode } from '@sro/domain/errors';
import { fieldsOf, type ImportKind } from '@sro/domain/imports/importFields';
import { dateOrders, decimalSeparators, type ImportOptions } from '@sro/domain/imports/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { ColumnFields } from './ColumnFields';
import type { Attempt } from './useImport';

interface Props {
  kind: ImportKind;
  attempt: Attempt;
  asked?: ErrorCode;
  onChange: (change: ImportOptions) => void;
}

/** Shows the choice that the server asks for, and those already made. The rest open on request. */
export function ReadingSettings({ kind, attempt: { layout, options }, asked, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!layout && !asked && !options.encoding) return null;
  const encoding = options.encoding ?? layout?.encoding;
  const encodings = Object.entries(t('imports.encodings', { returnObjects: true })).map(([value, label]) => ({
    value,
    label,
  }));
  const hasType = (type: string): boolean => fieldsOf(kind).some(([, spec]) => spec.type === type);
  const showsColumns = isOpen || asked === 'choose-columns';
  const unused = layout?.headings.filter((heading) => !Object.values(layout.columns).includes(heading)) ?? [];

  return (
    <Card title={t('imports.settings')}>
      {layout && layout.sheets.length > 1 && (
        <SelectField
          label={t('imports.sheet')}
          options={layout.sheets.map((value) => ({ value, label: value }))}
          value={options.sheet ?? layout.sheet}
          onChange={(sheet) => onChange({ sheet, columns: undefined })}
        />
      )}
      {(asked === 'choose-encoding' || options.encoding || encoding === 'windows-1252') && (
        <SelectField
          label={t('imports.encoding')}
          options={encodings}
          value={encoding}
          onChange={(chosen) => onChange({ encoding: chosen, columns: undefined })}
        />
      )}
      {(asked === 'choose-decimal-separator' || options.decimalSeparator || (isOpen && hasType('amount'))) && (
        <SelectField
          label={t('imports.decimalSeparator')}
          options={decimalSeparators.map((value) => ({
            value,
            label: t(value === '.' ? 'imports.point' : 'imports.comma'),
          }))}
          value={options.decimalSeparator}
          onChange={(decimalSeparator) => onChange({ decimalSeparator })}
        />
      )}
      {(asked === 'choose-date-order' || options.dateOrder || (isOpen && hasType('date'))) && (
        <SelectField
          label={t('imports.dateOrder')}
          options={dateOrders.map((value) => ({ value, label: t(`imports.${value}`) }))}
          value={options.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {layout && showsColumns && (
        <ColumnFields
          kind={kind}
          layout={layout}
          chosen={options.columns}
          onChange={(columns) => onChange({ columns })}
        />
      )}
      {layout && !showsColumns && !asked && (
        <>
          <Text variant="secondary">
            {unused.length > 0 ? t('imports.unused', { names: unused.join(', ') }) : t('imports.allUsed')}
          </Text>
          <Button variant="outlined" label={t('imports.showSettings')} onPress={() => setOpen(true)} />
        </>
      )}
      {isOpen && <Button variant="text" label={t('imports.hideSettings')} onPress={() => setOpen(false)} />}
    </Card>
  );
}
