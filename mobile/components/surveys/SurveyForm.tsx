import { photoAnswers } from '@sro/domain/surveys/checkAnswers';
import type { Answers, Survey } from '@sro/domain/surveys/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { queue } from '@/store/outbox/changeOutbox';
import type { OutboxItem, SurveyWork } from '@/store/outbox/outboxSlice';
import { sendOutbox } from '@/store/outbox/sendOutbox';
import { answersDropped, answersTyped } from '@/store/surveyDrafts';
import { newId } from '@/utils/newId';
import { toast } from '@/utils/toast';
import { AnswerField } from './AnswerField';
import { QueuedSurveyCard } from './QueuedSurveyCard';
import { SurveyCard } from './SurveyCard';
import { readTypedAnswers, typedAnswers } from './typedAnswers';

interface Props {
  survey: Survey;
  /** An earlier try to start from. It stays in the outbox until the new one replaces it. */
  refused?: OutboxItem<SurveyWork>;
}

export function SurveyForm({ survey, refused }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: surveyId, supplierId, supplierName, title, questions } = survey;
  const [id] = useState(() => refused?.id ?? newId());
  const [opened] = useState(() => typedAnswers(refused?.body.answers));
  const typed = useAppSelector(({ surveyDrafts }) => surveyDrafts[surveyId]) ?? opened;
  const [showsErrors, setShowsErrors] = useState(false);
  const [isCopying, setCopying] = useState(false);
  const { answers, errors } = readTypedAnswers(questions, typed);

  const { run, busy } = useAction(async (checked: Answers) => {
    await dispatch(
      queue({
        kind: 'surveyResponse',
        id,
        body: { id, surveyId, answers: checked },
        draft: { supplierId, supplierName, title },
        photos: { purpose: 'survey', urls: photoAnswers(questions, checked).map(({ url }) => url) },
      }),
    );
    dispatch(answersDropped(surveyId));
    void dispatch(sendOutbox());
  });

  function submit(): void {
    setShowsErrors(true);
    // The question at fault may be out of view.
    if (answers) void run(answers);
    else toast.error(t('errors.invalid'));
  }

  return (
    <Screen
      section="surveys"
      title={t('surveys.one')}
      back
      footer={<Button label={t('surveys.submit')} busy={busy} disabled={isCopying} onPress={submit} />}
    >
      {refused ? <QueuedSurveyCard item={refused} isOnSurvey /> : <SurveyCard survey={survey} />}
      {questions.map((question) => (
        <Card key={question.id}>
          <AnswerField
            question={question}
            value={typed[question.id]}
            error={showsErrors ? errors.get(question.id) : undefined}
            onChange={(value) => dispatch(answersTyped({ surveyId, opened, change: { [question.id]: value } }))}
            onBusyChange={setCopying}
          />
        </Card>
      ))}
      <Text variant="secondary">{t('surveys.once')}</Text>
    </Screen>
  );
}
