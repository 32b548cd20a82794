import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type FormField, promptForm } from './forms/FormDialog';
import { PASSWORD_INPUT } from './forms/inputTypes';
import { ListRow } from './ListRow';
import { useServices } from '../hooks/useServices';
import { postToast } from '../store/toasts';

export function SignInRows(): ReactNode {
  const { t } = useTranslation();
  const { accounts } = useServices();

  const emailField: FormField<'email'> = {
    name: 'email',
    label: t('account.email'),
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    errorCodes: ['emailInvalid', 'emailTaken'],
  };

  const promptCredentials = (action: 'signIn' | 'signUp'): Promise<boolean> =>
    promptForm({
      title: t(`account.${action}`),
      confirmLabel: t(`account.${action}`),
      fields: [
        emailField,
        {
          ...PASSWORD_INPUT,
          name: 'password',
          label: t('account.password'),
          autoComplete: action === 'signIn' ? 'current-password' : 'new-password',
        },
      ],
      onSubmit: ({ email, password }) => accounts[action](email, password),
    });

  const promptReset = (): Promise<boolean> =>
    promptForm({
      title: t('account.reset'),
      message: t('account.resetHelp'),
      confirmLabel: t('account.sendLink'),
      fields: [emailField],
      async onSubmit({ email }) {
        await accounts.sendPasswordReset(email);
        postToast(t('account.resetSent'));
      },
    });

  return (
    <>
      <ListRow
        icon="signIn"
        tone="accentText"
        label={t('account.signIn')}
        onPress={() => promptCredentials('signIn')}
      />
      <ListRow
        icon="signUp"
        label={t('account.signUp')}
        onPress={() => promptCredentials('signUp')}
      />
      <ListRow icon="key" label={t('account.reset')} onPress={promptReset} />
    </>
  );
}
