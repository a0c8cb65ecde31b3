import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccent } from '@/components/ui/accent';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';

interface Props extends FieldProps {
  options: string[];
  multiple: boolean;
  value: string[];
  onChange: (chosen: string[]) => void;
}

const looks = {
  one: { group: 'radiogroup', role: 'radio', on: 'radio-button-on', off: 'radio-button-off' },
  several: { group: 'group', role: 'checkbox', on: 'checkbox', off: 'square-outline' },
} as const;

/** Pressing a chosen option clears it, so that an optional question can be left after all. */
export function ChoiceField({ options, multiple, value, onChange, ...field }: Props): ReactElement {
  const accent = useAccent();
  const { group, role, on, off } = multiple ? looks.several : looks.one;

  function toggle(option: string): void {
    if (value.includes(option)) onChange(value.filter((other) => other !== option));
    else onChange(multiple ? [...value, option] : [option]);
  }

  return (
    <Field {...field}>
      <View role={group} aria-label={field.label}>
        {options.map((option) => {
          const isChosen = value.includes(option);
          return (
            <Touchable
              key={option}
              role={role}
              aria-checked={isChosen}
              onPress={() => toggle(option)}
              style={styles.option}
            >
              <Icon name={isChosen ? on : off} size={24} color={isChosen ? accent : colors.outline} />
              <Text style={styles.words}>{option}</Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
});
