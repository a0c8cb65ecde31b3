import { use, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/constants/theme';
import { useAccent } from './accent';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { inputStyles } from './inputStyles';
import { TypingContext } from './typing';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  secureTextEntry,
  onChangeText,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const noteTyping = use(TypingContext);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const ring = error ? colors.danger : accent;

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          inputStyles.frame,
          !!error && inputStyles.invalid,
          focused && { borderColor: ring, boxShadow: `0 0 0 1px ${ring}` },
        ]}
      >
        {icon && (
          <View style={inputStyles.leading}>
            <Icon name={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.secondary}
          {...input}
          secureTextEntry={secureTextEntry && !revealed}
          onChangeText={(text) => {
            noteTyping();
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.text, input.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 96, textAlignVertical: 'top' } });
