import { promptForm } from '../../components/forms/FormDialog';
import { PASSWORD_INPUT } from '../../components/forms/inputTypes';
import { i18n } from '../../i18n';
import { assertNewPassword } from '../../model/credentials';
import type { ProgressListener } from '../../services/backup/backupService';

/** Asks for a new backup password, twice. Resolves to false if the user cancels. */
export function promptNewPassword(
  dialog: { title: string; message: string; confirmLabel: string },
  onSubmit: (password: string, onProgress: ProgressListener) => Promise<unknown>,
): Promise<boolean> {
  return promptForm({
    ...dialog,
    fields: [
      {
        ...PASSWORD_INPUT,
        name: 'password',
        label: i18n.t('backup.password'),
        errorCodes: ['passwordTooShort'],
      },
      { ...PASSWORD_INPUT, name: 'repeatedPassword', label: i18n.t('backup.repeatPassword') },
    ],
    async onSubmit({ password, repeatedPassword }, onProgress) {
      assertNewPassword(password, repeatedPassword);
      await onSubmit(password, onProgress);
    },
  });
}
