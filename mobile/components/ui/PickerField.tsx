import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { inputStyles } from './inputStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({ text, placeholder, icon, onPress, onClear, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const clear = text ? onClear : undefined;
  return (
    <Field {...field}>
      <View style={[inputStyles.frame, !!field.error && inputStyles.invalid]}>
        <Touchable aria-label={`${field.label}: ${text ?? placeholder}`} onPress={onPress} style={styles.opener}>
          <Text color={text ? colors.text : colors.secondary} numberOfLines={1} style={styles.text}>
            {text ?? placeholder}
          </Text>
          {!clear && <Icon name={icon} />}
        </Touchable>
        {clear && <IconButton icon="close-circle" label={t('common.clear', { name: field.label })} onPress={clear} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  text: { flex: 1 },
});
