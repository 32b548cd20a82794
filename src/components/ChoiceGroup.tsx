import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Chip } from './Chip';
import { layout } from '../theme/layout';

interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => unknown;
}

/** A labelled set of radio chips. */
export function ChoiceGroup<Value>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <View>
      <AppText variant="chip" tone="quiet">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}
