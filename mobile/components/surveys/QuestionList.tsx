import type { Question } from '@sro/domain/surveys/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** What a survey asks, where there are no answers to show beside it. */
export function QuestionList({ questions }: { questions: Question[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('surveys.questions')}>
      {questions.map(({ id, label, kind, options, required }) => (
        <View key={id}>
          <Text variant="strong">{label}</Text>
          {options?.length ? <Text>{options.join(' / ')}</Text> : null}
          <Text variant="secondary">{`${t(`surveys.kinds.${kind}`)} · ${t(required ? 'surveys.required' : 'surveys.optional')}`}</Text>
        </View>
      ))}
    </Card>
  );
}
