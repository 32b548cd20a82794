import { type ReactNode, useState } from 'react';

import type { Simulator } from '../../simulator/simulator';

export interface PanelProps {
  simulator: Simulator;
}

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactNode {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

interface TextCommandProps {
  label: string;
  initialText: string;
  onSend: (text: string) => void;
}

export function TextCommand({ label, initialText, onSend }: TextCommandProps): ReactNode {
  const [text, setText] = useState(initialText);
  return (
    <label>
      <input aria-label={label} value={text} onChange={({ target }) => setText(target.value)} />
      <button onClick={() => onSend(text)}>{label}</button>
    </label>
  );
}
