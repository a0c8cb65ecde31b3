import type { Survey } from '@sro/domain/surveys/schemas';
import { surveyPhase } from '@sro/domain/surveys/surveyPhase';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { itemsOf } from '@/services/api/pagedList';
import { useSurveyResponsesInfiniteQuery } from '@/services/api/surveys';
import { formatDateTime } from '@/utils/format';
import { AnswerList } from './AnswerList';
import { MoveSurveyButton } from './MoveSurveyButton';
import { QuestionList } from './QuestionList';
import { SurveyCard } from './SurveyCard';

export function SupplierSurvey({ survey }: { survey: Survey }): ReactElement {
  const { t } = useTranslation();
  const { id, questions, responseCount, status } = survey;
  const query = useSurveyResponsesInfiniteQuery({ surveyId: id });
  const phase = surveyPhase(survey, new Date());
  const edit = (): void => router.push({ pathname: '/survey-editor', params: { id } });

  return (
    <Screen
      section="surveys"
      title={t('surveys.one')}
      back
      scroll={false}
      actions={status === 'closed' ? undefined : [{ icon: 'create-outline', label: t('surveys.edit'), onPress: edit }]}
      footer={phase !== 'closed' && <MoveSurveyButton survey={survey} />}
    >
      <List
        query={query}
        items={itemsOf(query.currentData)}
        header={
          <>
            <SurveyCard survey={survey} />
            {responseCount === 0 && <QuestionList questions={questions} />}
            <Text variant="title" role="heading" aria-level={2}>
              {t('surveys.responses')}
            </Text>
          </>
        }
        renderItem={({ outletName, submittedAt, answers }) => (
          <Card>
            <View>
              <Text variant="title">{outletName}</Text>
              <Text variant="secondary">{formatDateTime(submittedAt)}</Text>
            </View>
            <Divider />
            <AnswerList questions={questions} answers={answers} />
          </Card>
        )}
        empty={{
          icon: 'people-outline',
          title: t('surveys.noResponses'),
          message: t(`surveys.noResponsesHint.${phase}`),
        }}
      />
    </Screen>
  );
}
