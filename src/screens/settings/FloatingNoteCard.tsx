import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsCard } from './SettingsCard';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useDeviceQuery } from '../../hooks/useDeviceQuery';
import { useServices } from '../../hooks/useServices';
import type { AndroidSystemPort } from '../../ports/android';
import { cacheKeys } from '../../store/queryClient';

export function FloatingNoteCard({ system }: { system: AndroidSystemPort }): ReactNode {
  const { t } = useTranslation();
  const { runSystemUi } = useServices();
  const { data: isAllowed } = useDeviceQuery(cacheKeys.permission('overlay'), () =>
    system.canDrawOverlays(),
  );

  return (
    <SettingsCard title={t('floating.title')} help={t('floating.help')}>
      <ListRow
        icon="float"
        label={t('floating.permission')}
        detail={t(isAllowed ? 'floating.allowed' : 'floating.notAllowed')}
        trailing={<Icon name="open" size={18} />}
        onPress={() => runSystemUi(() => system.openOverlaySettings())}
      />
    </SettingsCard>
  );
}
