import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from './forms/FormDialog';

interface NameDialogProps {
  title: string;
  message?: string;
  initialName?: string;
  onSave: (name: string) => Promise<unknown>;
}

export function NameDialog({ initialName, onSave, ...dialog }: NameDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormDialog
      {...dialog}
      confirmLabel={t('common.save')}
      fields={[{ name: 'name', label: t('common.name'), defaultValue: initialName }]}
      onSubmit={({ name }) => onSave(name)}
    />
  );
}
