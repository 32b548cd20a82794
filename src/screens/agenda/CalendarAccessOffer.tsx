import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { PermissionNotice } from '../../components/PermissionNotice';
import { useCalendarAccess } from '../../hooks/useCalendarData';
import { useServices } from '../../hooks/useServices';

export function CalendarAccessOffer(): ReactNode {
  const { t } = useTranslation();
  const { calendar } = useServices();
  const hasAccess = useCalendarAccess();
  const [isRefused, setRefused] = useState(false);

  async function requestAccess(): Promise<void> {
    setRefused(!(await calendar.watcher.requestAccess()));
    await calendar.watcher.refreshLinks();
  }

  if (hasAccess) return null;
  if (isRefused) return <PermissionNotice message={t('calendar.allowAccess')} />;
  return (
    <Button
      variant="plain"
      icon="calendar"
      label={t('agenda.showEvents')}
      onPress={requestAccess}
    />
  );
}
