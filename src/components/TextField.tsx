import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from './AppText';
import { FormError } from './FormError';
import { usePalette } from '../hooks/usePalette';
import { radius, space, typography } from '../theme/tokens';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, ...props }: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const borderColor = isFocused ? palette.accent : palette.fieldBorder;

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="chip" tone="quiet">
        {label}
      </AppText>
      <TextInput
        {...props}
        aria-label={label}
        submitBehavior="submit"
        placeholderTextColor={palette.quiet}
        style={[
          styles.input,
          {
            color: palette.text,
            backgroundColor: palette.surface,
            borderColor: errorMessage ? palette.danger : borderColor,
          },
        ]}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      <FormError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: space.md,
    fontSize: typography.body.fontSize,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
