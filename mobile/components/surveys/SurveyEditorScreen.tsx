import { skipToken } from '@reduxjs/toolkit/query';
import type { NewSurvey, Survey } from '@sro/domain/surveys/schemas';
import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { FormField } from '@/components/ui/FormField';
import { LeaveWhenSaved } from '@/components/ui/LeaveWhenSaved';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { useMergedChanges } from '@/hooks/useMergedChanges';
import { useZodForm } from '@/hooks/useZodForm';
import { useCreateSurveyMutation, useSurveyQuery, useUpdateSurveyMutation } from '@/services/api/surveys';
import { newId } from '@/utils/newId';
import { toast } from '@/utils/toast';
import { QuestionsEditor } from './QuestionsEditor';
import { typedSurvey, TypedSurvey } from './typedSurvey';

const dayOf = (moment: Date): string => formatISO(moment, { representation: 'date' });

export function SurveyEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useSurveyQuery(id ?? skipToken);
  if (!id || query.currentData) return <SurveyEditor survey={query.currentData} />;
  return (
    <Screen section="surveys" title={t('surveys.edit')} back>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function SurveyEditor({ survey }: { survey?: Survey }): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(() => survey?.id ?? newId());
  const version = survey?.version;
  const stored = typedSurvey(survey);
  const form = useZodForm(TypedSurvey, stored);
  const { field: closesAt } = useController({ control: form.control, name: 'closesAt' });
  const [isSaved, setSaved] = useState(false);
  const [createSurvey] = useCreateSurveyMutation();
  const [updateSurvey] = useUpdateSurveyMutation();
  const isDraft = !survey || survey.status === 'draft';
  const { run, busy } = useAction(
    ({ questions, ...fields }: NewSurvey) =>
      version
        ? updateSurvey({ ...fields, ...(isDraft && { questions }), id, version })
        : createSurvey({ ...fields, questions, id }),
    { form, success: t('common.saved'), onDone: () => setSaved(true) },
  );
  useMergedChanges({ form, stored, version, quotable: ['title'], paused: busy || isSaved });
  // The field at fault may be out of view.
  const save = form.handleSubmit(run, () => toast.error(t('errors.invalid')));

  return (
    <Screen
      section="surveys"
      title={t(survey ? 'surveys.edit' : 'surveys.add')}
      back
      footer={
        <Button label={t(isDraft ? 'surveys.form.saveDraft' : 'common.save')} busy={busy} onPress={() => void save()} />
      }
    >
      <Card>
        <FormField control={form.control} name="title" label={t('surveys.form.title')} />
        <DateField
          label={t('surveys.form.lastDay')}
          min={dayOf(new Date())}
          value={closesAt.value && dayOf(parseISO(closesAt.value))}
          onChange={(day) => closesAt.onChange(day ? endOfDay(parseISO(day)).toISOString() : null)}
        />
      </Card>
      {isDraft ? <QuestionsEditor control={form.control} /> : <Notice message={t('surveys.form.fixed')} />}
      <LeaveWhenSaved isDirty={form.formState.isDirty} isSaved={isSaved} to={`/survey/${id}`} />
    </Screen>
  );
}
