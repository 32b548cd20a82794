import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="warning" title={t('crash.title')} hint={t('crash.hint')}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
