import type { Survey } from '@sro/domain/surveys/schemas';
import { surveyPhase } from '@sro/domain/surveys/surveyPhase';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { formatDateTime } from '@/utils/format';
import { useQueuedResponse } from './useQueuedResponse';

export function SurveyCard({ survey, onPress }: { survey: Survey; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { title, questions, closesAt, responseCount, response, supplierName } = survey;
  const queued = useQueuedResponse(survey.id);
  const phase = surveyPhase(survey, new Date());
  const audience = responseCount === null ? supplierName : t('surveys.responseCount', { count: responseCount });

  return (
    <Card onPress={onPress}>
      <View style={styles.line}>
        <IconDisc icon="checkbox-outline" color={colors.amber} size={48} />
        <View style={styles.words}>
          <Text variant="title">{title}</Text>
          <Text variant="secondary">{`${audience} · ${t('surveys.questionCount', { count: questions.length })}`}</Text>
        </View>
      </View>
      <View style={styles.facts}>
        {response ? (
          <Pill label={t('surveys.answered')} tone="success" />
        ) : (
          <Pill label={t(`surveys.phases.${phase}`)} tone={phase === 'published' ? 'info' : 'neutral'} />
        )}
        {queued && onPress && (
          <Pill
            label={t(queued.problem ? 'surveys.notSent' : 'surveys.waiting')}
            tone={queued.problem ? 'danger' : 'neutral'}
          />
        )}
        {closesAt && phase !== 'closed' && !response ? (
          <Text variant="secondary">{t('surveys.closes', { time: formatDateTime(closesAt) })}</Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
