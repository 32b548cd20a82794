import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useOverlay } from '../../hooks/useOverlay';
import { useSubmission } from '../../hooks/useSubmission';
import { type ErrorCode, hasErrorCode } from '../../model/errors';
import { promptOverlay } from '../../store/overlays';
import { AppText } from '../AppText';
import { Dialog } from '../Dialog';
import { TextField, type TextFieldProps } from '../TextField';

export interface FormField<Name extends string> extends TextFieldProps {
  name: Name;
  /** The errors to show beside this field. All others show beside the last field. */
  errorCodes?: ErrorCode[];
}

interface FormDialogProps<Name extends string> {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  fields: readonly FormField<Name>[];
  /** If it rejects, the dialog stays open and shows why. */
  onSubmit: (
    values: Record<Name, string>,
    onProgress: (done: number, total: number) => void,
  ) => Promise<unknown>;
  footer?: ReactNode;
}

export function FormDialog<Name extends string>({
  fields,
  onSubmit,
  footer,
  ...dialog
}: FormDialogProps<Name>): ReactNode {
  const { t } = useTranslation();
  const { close } = useOverlay();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const [values, setValues] = useState(
    () =>
      Object.fromEntries(
        fields.map(({ name, defaultValue = '' }) => [name, defaultValue]),
      ) as Record<Name, string>,
  );
  const [progressText, setProgressText] = useState('');

  const { submit, isBusy, error, errorMessage } = useSubmission(async () => {
    setProgressText('');
    await onSubmit(values, (done, total) =>
      setProgressText(t('common.noteProgress', { done, total })),
    );
    close();
  });
  const fieldWithError =
    fields.find(({ errorCodes = [] }) => hasErrorCode(error, ...errorCodes)) ?? fields.at(-1);

  return (
    <Dialog {...dialog} isBusy={isBusy} onConfirm={submit}>
      {fields.map(({ name, errorCodes, defaultValue, ...field }, index) => (
        <TextField
          key={name}
          {...field}
          ref={(input) => void (inputsRef.current[index] = input)}
          autoFocus={index === 0}
          value={values[name]}
          errorMessage={name === fieldWithError?.name ? errorMessage : undefined}
          onChangeText={(text) => setValues((current) => ({ ...current, [name]: text }))}
          onSubmitEditing={() =>
            index === fields.length - 1 ? submit() : inputsRef.current[index + 1]?.focus()
          }
        />
      ))}
      {isBusy && progressText !== '' && (
        <AppText variant="help" tone="quiet">
          {progressText}
        </AppText>
      )}
      {footer}
    </Dialog>
  );
}

/** Resolves to true once the form has been submitted successfully, or to false on cancel. */
export async function promptForm<Name extends string>({
  onSubmit,
  ...props
}: FormDialogProps<Name>): Promise<boolean> {
  const isSubmitted = await promptOverlay<boolean>((onAnswer) => (
    <FormDialog
      {...props}
      onSubmit={(values, onProgress) => onSubmit(values, onProgress).then(() => onAnswer(true))}
    />
  ));
  return isSubmitted ?? false;
}
