import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { RuntimeContext } from '../../store/contexts';
import { closeAllOverlays } from '../../store/overlays';
import { takeCurrentToast } from '../../store/toasts';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface ForgotPinProps {
  onCancel: () => void;
}

/** Explains, then asks twice before erasing. It is inline because the lock hides every overlay. */
export function ForgotPin({ onCancel }: ForgotPinProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRequiredContext(RuntimeContext);
  const [isConfirming, setConfirming] = useState(false);

  async function eraseEverything(): Promise<void> {
    closeAllOverlays();
    takeCurrentToast();
    await runtime.eraseEverything();
  }

  if (isConfirming) {
    return (
      <EmptyState icon="warning" title={t('lock.eraseTitle')} hint={t('lock.eraseMessage')}>
        <Button variant="outlined" label={t('common.cancel')} onPress={onCancel} />
        <Button variant="danger" label={t('lock.erase')} onPress={eraseEverything} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="lock" title={t('lock.forgot')} hint={t('lock.forgotMessage')}>
      <Button variant="outlined" label={t('lock.freshStart')} onPress={() => setConfirming(true)} />
      <Button label={t('common.tryAgain')} onPress={onCancel} />
    </EmptyState>
  );
}
