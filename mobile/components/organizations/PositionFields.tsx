import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { BusinessForm } from './businessForm';

// The keypads that have a minus sign.
const keyboardType = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

export function PositionFields({ form }: { form: BusinessForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <View style={styles.pair}>
        {(['lat', 'lng'] as const).map((name) => (
          <View key={name} style={styles.half}>
            <FormField
              control={form.control}
              name={name}
              label={t(`onboarding.business.${name}`)}
              keyboardType={keyboardType}
            />
          </View>
        ))}
      </View>
      <Text variant="caption">{t('onboarding.business.positionHint')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
  pair: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
