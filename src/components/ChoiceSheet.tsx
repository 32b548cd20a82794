import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { SheetAction } from './SheetAction';

interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

export interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  selected: Value;
  onSelect: (value: Value) => unknown;
}

export function ChoiceSheet<Value>({
  title,
  choices,
  selected,
  onSelect,
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title}>
      <View role="radiogroup" aria-label={title}>
        {choices.map(({ value, ...row }) => (
          <SheetAction
            key={String(value)}
            {...row}
            role="radio"
            aria-checked={value === selected}
            tone={value === selected ? 'accentText' : 'text'}
            trailing={value === selected && <Icon name="check" tone="accentText" />}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
