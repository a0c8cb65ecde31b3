import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { colors, radius } from '@/constants/theme';

interface Props extends FieldProps {
  options: string[];
  multiple: boolean;
  value: string[];
  onChange: (chosen: string[]) => void;
}

/** Pressing a chosen option clears it, so that an optional question can be left after all. */
export function ChoiceField({ options, multiple, value, onChange, ...field }: Props): ReactElement {
  function toggle(option: string): void {
    if (value.includes(option)) onChange(value.filter((other) => other !== option));
    else onChange(multiple ? [...value, option] : [option]);
  }

  return (
    <Field {...field}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={field.label} style={styles.options}>
        {options.map((option) => (
          <Row
            key={option}
            title={option}
            multiple={multiple}
            selected={value.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { borderWidth: 1, borderColor: colors.outline, borderRadius: radius.control, overflow: 'hidden' },
});
