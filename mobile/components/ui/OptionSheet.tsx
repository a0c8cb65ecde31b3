import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface Choice<Value> {
  options: readonly { value: Value; label: string; subtitle?: string; left?: ReactNode }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface Props<Value> extends Choice<Value> {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
}

/** A sheet of choices, the current one tinted and ticked. Choosing closes it. */
export function OptionSheet<Value>({ options, value, onChange, ...sheet }: Props<Value>): ReactElement {
  return (
    <Sheet {...sheet} padded={false}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => (
          <Row
            key={String(option.value)}
            title={option.label}
            subtitle={option.subtitle}
            left={option.left}
            selected={option.value === value}
            onPress={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
