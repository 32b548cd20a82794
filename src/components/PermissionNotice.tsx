import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';
import { useServices } from '../hooks/useServices';
import { layout } from '../theme/layout';

interface PermissionNoticeProps {
  message: string;
  /** For a permission that has a settings screen of its own. */
  openSettings?: () => Promise<void>;
}

/** Explains a refused permission, and links to the phone's settings. */
export function PermissionNotice({ message, openSettings }: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { device, runSystemUi } = useServices();

  return (
    <Banner icon="info" message={message} style={layout.gutterMargin}>
      <Button
        variant="plain"
        label={t('common.openSettings')}
        onPress={() => runSystemUi(openSettings ?? (() => device.links.openAppSettings()))}
      />
    </Banner>
  );
}
