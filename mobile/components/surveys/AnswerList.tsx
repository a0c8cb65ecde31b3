import type { Answers, Question } from '@sro/domain/surveys/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { formatUnrounded } from '@/utils/format';

function Answer({ question, answer }: { question: Question; answer?: Answers[string] }): ReactElement {
  const { t } = useTranslation();
  if (answer === undefined) return <Text color={colors.secondary}>{t('surveys.noAnswer')}</Text>;
  if (question.kind === 'photo') return <PhotoStrip urls={[String(answer)]} />;
  return <Text selectable>{typeof answer === 'number' ? formatUnrounded(answer) : [answer].flat().join('\n')}</Text>;
}

/** Answers that can only be read. */
export function AnswerList({ questions, answers }: { questions: Question[]; answers: Answers }): ReactElement[] {
  return questions.map((question) => (
    <View key={question.id} style={styles.answer}>
      <Text variant="label">{question.label}</Text>
      <Answer question={question} answer={answers[question.id]} />
    </View>
  ));
}

const styles = StyleSheet.create({ answer: { gap: spacing.xs } });
