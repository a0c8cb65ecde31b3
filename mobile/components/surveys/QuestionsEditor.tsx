import { limits } from '@sro/domain/limits';
import { hasOptions, questionKinds, type NewSurvey } from '@sro/domain/surveys/schemas';
import type { ReactElement } from 'react';
import { useController, useFieldArray, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SelectField } from '@/components/ui/SelectField';
import { blankQuestion, type TypedSurvey } from './typedSurvey';

interface Props {
  control: Control<TypedSurvey, unknown, NewSurvey>;
}

interface QuestionProps extends Props {
  index: number;
  onMoveUp?: () => void;
  onRemove?: () => void;
}

function QuestionEditor({ control, index, onMoveUp, onRemove }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const place = { number: index + 1 };
  const { field: kind } = useController({ control, name: `questions.${index}.kind` });
  const { field: required } = useController({ control, name: `questions.${index}.required` });
  return (
    <Card>
      <FormField control={control} name={`questions.${index}.label`} label={t('surveys.form.question', place)} />
      <SelectField
        label={t('surveys.form.kind', place)}
        options={questionKinds.map((value) => ({ value, label: t(`surveys.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      {hasOptions(kind.value) && (
        <FormField
          control={control}
          name={`questions.${index}.options`}
          label={t('surveys.form.options', place)}
          hint={t('surveys.form.optionsHint')}
          multiline
        />
      )}
      <View style={styles.line}>
        <View style={styles.fill}>
          <Chips
            label={t('surveys.form.requiredFor', place)}
            options={[true, false].map((value) => ({
              value,
              label: t(value ? 'surveys.required' : 'surveys.optional'),
            }))}
            value={required.value}
            onChange={required.onChange}
          />
        </View>
        {onMoveUp && <IconButton icon="arrow-up" label={t('surveys.form.moveUp', place)} onPress={onMoveUp} />}
        {onRemove && <IconButton icon="trash-outline" label={t('surveys.form.remove', place)} onPress={onRemove} />}
      </View>
    </Card>
  );
}

export function QuestionsEditor({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'questions' });
  const { questions: fault } = useFormState({ control }).errors;
  const message = fault?.root?.message ?? fault?.message;
  return (
    <>
      {fields.map(({ id }, index) => (
        <QuestionEditor
          key={id}
          control={control}
          index={index}
          onMoveUp={index > 0 ? () => swap(index, index - 1) : undefined}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {message ? <Notice tone="danger" message={message} /> : null}
      <Button
        variant="outlined"
        icon="add"
        label={t('surveys.form.addQuestion')}
        disabled={fields.length >= limits.surveyQuestions}
        onPress={() => append(blankQuestion())}
      />
    </>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center' }, fill: { flex: 1 } });
