import type { Question } from '@sro/domain/surveys/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueuedPhotoField } from '@/components/photos/QueuedPhotoField';
import { TextField } from '@/components/ui/TextField';
import type { TypedAnswers } from '@/store/surveyDrafts';
import { ChoiceField } from './ChoiceField';

interface Props {
  question: Question;
  value: TypedAnswers[string];
  error?: string;
  onChange: (value: TypedAnswers[string]) => void;
  onBusyChange: (busy: boolean) => void;
}

export function AnswerField({ question, value, error, onChange, onBusyChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, label, options = [], required } = question;
  const field = { label, error, hint: t(required ? 'surveys.required' : 'surveys.optional') };
  const list = value ? [value].flat() : [];
  const setOne = ([first]: string[]): void => onChange(first);

  switch (kind) {
    case 'single':
      return <ChoiceField {...field} options={options} multiple={false} value={list} onChange={setOne} />;
    case 'multiple':
      return <ChoiceField {...field} options={options} multiple value={list} onChange={onChange} />;
    case 'number':
      return <TextField {...field} inputMode="decimal" value={list[0] ?? ''} onChangeText={onChange} />;
    case 'text':
      return <TextField {...field} multiline value={list[0] ?? ''} onChangeText={onChange} />;
    case 'photo':
      return <QueuedPhotoField {...field} max={1} value={list} onChange={setOne} onBusyChange={onBusyChange} />;
  }
}
