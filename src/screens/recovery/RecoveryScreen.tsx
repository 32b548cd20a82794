import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { confirmAction } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { describeError } from '../../i18n';
import { hasErrorCode } from '../../model/errors';
import type { Runtime } from '../../services/runtime';

interface RecoveryScreenProps {
  runtime: Runtime;
  error: unknown;
}

export function RecoveryScreen({ runtime, error }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const canStartOver = !hasErrorCode(
    error,
    'databaseInUse',
    'databaseTooNew',
    'encryptionUnavailable',
  );

  async function confirmStartOver(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('recovery.startOverTitle'),
      message: t('recovery.startOverMessage'),
      confirmLabel: t('recovery.startOver'),
      isDestructive: true,
    });
    if (isConfirmed) await runtime.startOver();
  }

  return (
    <Screen>
      <EmptyState
        icon="database"
        title={t('recovery.title')}
        hint={`${describeError(error)}\n${t('recovery.hint')}`}
      >
        <Button label={t('common.tryAgain')} onPress={() => runtime.startServices()} />
        {canStartOver && (
          <Button variant="outlined" label={t('recovery.startOver')} onPress={confirmStartOver} />
        )}
      </EmptyState>
    </Screen>
  );
}
