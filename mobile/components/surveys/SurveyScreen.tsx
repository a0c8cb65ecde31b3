import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { useSurveyQuery } from '@/services/api/surveys';
import { OutletSurvey } from './OutletSurvey';
import { SupplierSurvey } from './SupplierSurvey';

export function SurveyScreen(): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSurveyQuery(id);
  const survey = query.currentData;
  if (survey)
    return side === 'supplier' ? <SupplierSurvey survey={survey} /> : <OutletSurvey key={id} survey={survey} />;
  return (
    <Screen section="surveys" title={t('surveys.one')} back>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
