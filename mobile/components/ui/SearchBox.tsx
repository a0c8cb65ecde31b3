import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { hasKeyboard } from '@/hooks/useShortcuts';
import { useAccent } from './accent';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { inputStyles } from './inputStyles';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the box's accessible name. */
  placeholder: string;
  /** For a search that is the first thing to do. It takes the focus at a desk, where no keyboard slides over the list. */
  leads?: boolean;
}

export function SearchBox({ value, onChangeText, placeholder, leads }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const isAtDesk = useIsWide() && hasKeyboard;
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
        autoFocus={leads && isAtDesk}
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
