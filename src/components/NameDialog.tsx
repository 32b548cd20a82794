import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import { TextField } from './TextField';
import { useOverlay } from '../hooks/useOverlay';
import { useSubmission } from '../hooks/useSubmission';

interface NameDialogProps {
  title: string;
  message?: string;
  initialName?: string;
  /** If it rejects, the reason shows beside the field and the dialog stays open. */
  onSave: (name: string) => Promise<unknown>;
}

export function NameDialog({
  title,
  message,
  initialName = '',
  onSave,
}: NameDialogProps): ReactNode {
  const { t } = useTranslation();
  const { close } = useOverlay();
  const [name, setName] = useState(initialName);
  const { submit, errorMessage } = useSubmission(() => onSave(name).then(close));

  return (
    <Dialog title={title} message={message} confirmLabel={t('common.save')} onConfirm={submit}>
      <TextField
        autoFocus
        label={t('common.name')}
        value={name}
        errorMessage={errorMessage}
        onChangeText={setName}
        onSubmitEditing={() => submit()}
      />
    </Dialog>
  );
}
