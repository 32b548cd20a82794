import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { describeError } from '../../i18n';
import { hasErrorCode } from '../../model/errors';

export function UnavailableNote({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const { navigation } = useAppNavigation();

  return (
    <Screen>
      <ScreenHeader leading="back" />
      <EmptyState icon="note" title={t('editor.unavailable')} hint={describeError(error)}>
        {hasErrorCode(error, 'noteTrashed') && (
          <Button
            label={t('editor.openTrash')}
            onPress={() => navigation.navigate('Main', { screen: 'Trash' }, { pop: true })}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
