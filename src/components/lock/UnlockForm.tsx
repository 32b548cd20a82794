import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ForgotPin } from './ForgotPin';
import { PinForm } from './PinForm';
import { useServices, useSetting } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { Button } from '../Button';
import { FormError } from '../FormError';

/** Unlocks with this phone's PIN or with biometrics. */
export function UnlockForm({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const { lock, autoLock } = useServices();
  const biometricsEnabled = useSetting('biometricsEnabled');
  const isAway = useStore(autoLock.store, (state) => state.isAway);
  const [hasForgotten, setForgotten] = useState(false);
  const { submit: promptBiometrics, errorMessage } = useSubmission(() =>
    lock.unlockWithBiometrics(),
  );

  const hasPromptedRef = useRef(false);
  useEffect(() => {
    if (!biometricsEnabled || isAway || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    promptBiometrics();
  });

  if (hasForgotten) return <ForgotPin onCancel={() => setForgotten(false)} />;
  return (
    <PinForm
      title={title}
      autoFocus={!biometricsEnabled}
      onSubmit={(pin) => lock.unlockWithPin(pin)}
    >
      {biometricsEnabled && (
        <Button
          variant="outlined"
          icon="fingerprint"
          label={t('lock.useBiometrics')}
          onPress={promptBiometrics}
        />
      )}
      <FormError message={errorMessage} />
      <Button variant="plain" label={t('lock.forgot')} onPress={() => setForgotten(true)} />
    </PinForm>
  );
}
