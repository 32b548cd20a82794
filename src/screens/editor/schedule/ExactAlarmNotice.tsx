import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionNotice } from '../../../components/PermissionNotice';
import { useDeviceQuery } from '../../../hooks/useDeviceQuery';
import type { AndroidSystemPort } from '../../../ports/android';
import { cacheKeys } from '../../../store/queryClient';

export function ExactAlarmNotice({ system }: { system: AndroidSystemPort }): ReactNode {
  const { t } = useTranslation();
  const { data: isAllowed } = useDeviceQuery(cacheKeys.permission('exactAlarms'), () =>
    system.canScheduleExactAlarms(),
  );

  return (
    isAllowed === false && (
      <PermissionNotice
        message={t('reminder.inexact')}
        openSettings={() => system.openExactAlarmSettings()}
      />
    )
  );
}
