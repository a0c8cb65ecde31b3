import { areas, type Area, type Scope } from '@sro/domain/apiKeys/scopes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';

const rightsAt = { none: [], read: ['read'], write: ['read', 'write'] } as const;
type Level = keyof typeof rightsAt;
const levels = Object.keys(rightsAt) as Level[];

interface Props {
  value: Scope[];
  onChange: (scopes: Scope[]) => void;
  invalid: boolean;
}

export function ScopesField({ value, onChange, invalid }: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'backOffice.keys' });
  const isFull = value.includes('*');
  const levelOf = (area: Area): Level =>
    (['write', 'read'] as const).find((right) => value.includes(`${area}:${right}`)) ?? 'none';

  function setLevel(area: Area, level: Level): void {
    const others = value.filter((scope) => !scope.startsWith(`${area}:`));
    onChange([...others, ...rightsAt[level].map((right): Scope => `${area}:${right}`)]);
  }

  return (
    <>
      <Field label={t('access')} error={invalid ? t('chooseOne') : undefined}>
        <Chips
          label={t('access')}
          options={[
            { value: false, label: t('chosen') },
            { value: true, label: t('full') },
          ]}
          value={isFull}
          onChange={(full) => full !== isFull && onChange(full ? ['*'] : [])}
        />
      </Field>
      {!isFull &&
        areas.map((area) => (
          <Field key={area} label={t(`areas.${area}`)}>
            <Chips
              label={t(`areas.${area}`)}
              options={levels.map((level) => ({ value: level, label: t(`levels.${level}`) }))}
              value={levelOf(area)}
              onChange={(level) => setLevel(area, level)}
            />
          </Field>
        ))}
    </>
  );
}
