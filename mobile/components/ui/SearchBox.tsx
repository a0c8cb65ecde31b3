import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useAccent } from './accent';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { inputStyles } from './inputStyles';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the box's accessible name. */
  placeholder: string;
}

export function SearchBox({ value, onChangeText, placeholder }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[inputStyles.frame, { borderColor: focused ? accent : colors.border }]}>
      <View style={inputStyles.leading}>
        <Icon name="search" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        returnKeyType="search"
        style={inputStyles.text}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
