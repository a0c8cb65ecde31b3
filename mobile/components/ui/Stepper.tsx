import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { useAccent } from './accent';
import { IconButton } from './IconButton';
import { inputStyles } from './inputStyles';

const FIELD_WIDTH = 56;
export const STEPPER_WIDTH = FIELD_WIDTH + 2 * (sizes.touch + spacing.xs);

interface Props {
  value: number;
  onChange: (value: number) => void;
  /** Names the field, such as "Quantity of Green tea". The buttons are "Increase <label>" and "Decrease <label>". */
  label: string;
  min?: number;
  max?: number;
  /** The buttons move between multiples of this, and a typed number is rounded up to one when the field is left. */
  step?: number;
  disabled?: boolean;
}

export function Stepper({ value, onChange, label, min = 0, max = 9999, step = 1, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const [draft, setDraft] = useState<string | null>(null);
  const highest = max - (max % step);

  function commit(next: number): void {
    setDraft(null);
    const allowed = Math.min(highest, Math.max(min, next));
    if (allowed !== value) onChange(allowed);
  }

  // A blank or a zero waits for the field to be left, since reporting it could remove the line being typed in.
  function type(text: string): void {
    if (!/^\d*$/.test(text)) return;
    const typed = Number(text);
    if (typed >= Math.max(min, 1)) commit(typed);
    else setDraft(text);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="tinted"
        label={t('common.decrease', { name: label })}
        disabled={disabled || value <= min}
        onPress={() => commit((Math.ceil(value / step) - 1) * step)}
      />
      <TextInput
        aria-label={label}
        value={draft ?? String(value)}
        onChangeText={type}
        onBlur={() => commit(Math.ceil((draft ? Number(draft) : value) / step) * step)}
        editable={!disabled}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={String(max).length}
        maxFontSizeMultiplier={1.2}
        selectTextOnFocus
        style={[inputStyles.quantity, styles.field, { outlineColor: accent }]}
      />
      <IconButton
        icon="add"
        variant="tinted"
        label={t('common.increase', { name: label })}
        disabled={disabled || value >= highest}
        onPress={() => commit((Math.floor(value / step) + 1) * step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  field: { width: FIELD_WIDTH, height: sizes.touch, borderColor: colors.border },
});
