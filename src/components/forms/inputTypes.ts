import type { TextInputProps } from 'react-native';

export const PASSWORD_INPUT = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const PIN_INPUT = {
  ...PASSWORD_INPUT,
  inputMode: 'numeric',
  autoComplete: 'off',
} satisfies TextInputProps;
