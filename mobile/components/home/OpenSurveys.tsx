import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SurveyCard } from '@/components/surveys/SurveyCard';
import { itemsOf } from '@/services/api/pagedList';
import { useSurveyQuery, useSurveysInfiniteQuery } from '@/services/api/surveys';
import { Latest } from './Latest';

/** Draws nothing. Loads a survey's own screen, so that it can be answered once the signal has gone. */
function KeptSurvey({ id }: { id: string }): null {
  useSurveyQuery(id);
  return null;
}

export function OpenSurveys(): ReactElement {
  const { t } = useTranslation();
  const query = useSurveysInfiniteQuery({ open: true });
  const surveys = itemsOf(query.currentData);
  // Likewise the list that leads to them.
  useSurveysInfiniteQuery({}, { skip: surveys.length === 0 });
  return (
    <>
      <Latest
        title={t('home.openSurveys')}
        query={query}
        items={surveys}
        renderItem={(survey) => <SurveyCard survey={survey} onPress={() => router.push(`/survey/${survey.id}`)} />}
        onSeeAll={() => router.push('/surveys')}
      />
      {surveys.map(({ id }) => (
        <KeptSurvey key={id} id={id} />
      ))}
    </>
  );
}
