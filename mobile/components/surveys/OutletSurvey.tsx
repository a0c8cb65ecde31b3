import type { Survey } from '@sro/domain/surveys/schemas';
import { surveyPhase } from '@sro/domain/surveys/surveyPhase';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAppDispatch } from '@/store/hooks';
import { answersDropped } from '@/store/surveyDrafts';
import { AnswerList } from './AnswerList';
import { QuestionList } from './QuestionList';
import { QueuedSurveyCard } from './QueuedSurveyCard';
import { SurveyCard } from './SurveyCard';
import { SurveyForm } from './SurveyForm';
import { isCorrectable, useQueuedResponse } from './useQueuedResponse';

/** A form until the outlet has answered or the survey has closed, and read-only from then on. */
export function OutletSurvey({ survey }: { survey: Survey }): ReactElement {
  const { t } = useTranslation();
  const { questions, response } = survey;
  const queued = useQueuedResponse(survey.id);
  const dispatch = useAppDispatch();
  const isOver = Boolean(response) || survey.status === 'closed';
  useEffect(() => {
    if (isOver) dispatch(answersDropped(survey.id));
  }, [dispatch, isOver, survey.id]);

  const takesAnswers = !response && surveyPhase(survey, new Date()) === 'published';
  if (takesAnswers && (!queued || isCorrectable(queued))) return <SurveyForm survey={survey} refused={queued} />;

  const answers = response?.answers ?? queued?.body.answers;
  return (
    <Screen section="surveys" title={t('surveys.one')} back>
      {(response ?? !queued) && <SurveyCard survey={survey} />}
      {queued && <QueuedSurveyCard item={queued} isOnSurvey />}
      {answers ? (
        <Card title={t('surveys.yourAnswers')}>
          <AnswerList questions={questions} answers={answers} />
        </Card>
      ) : (
        <>
          <Notice tone="neutral" message={t('errors.survey-closed')} />
          <QuestionList questions={questions} />
        </>
      )}
    </Screen>
  );
}
