import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { itemsOf } from '@/services/api/pagedList';
import { useSurveysInfiniteQuery } from '@/services/api/surveys';
import { SurveyCard } from './SurveyCard';

export function SurveysScreen(): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const query = useSurveysInfiniteQuery({});
  const write = side === 'supplier' ? (): void => router.push('/survey-editor') : undefined;
  return (
    <Screen
      section="surveys"
      back
      scroll={false}
      actions={write && [{ icon: 'add', label: t('surveys.add'), onPress: write }]}
    >
      <List
        query={query}
        items={itemsOf(query.data)}
        renderItem={(survey) => <SurveyCard survey={survey} onPress={() => router.push(`/survey/${survey.id}`)} />}
        empty={{
          icon: 'checkbox-outline',
          title: t('surveys.empty'),
          message: t(`surveys.emptyHint.${side}`),
          action: write && { label: t('surveys.addFirst'), onPress: write },
        }}
      />
    </Screen>
  );
}
