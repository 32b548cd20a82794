import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from './Banner';
import { useServices } from '../hooks/useServices';
import { layout } from '../theme/layout';

export function SaveFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const hasFailedSave = useStore(useServices().editors.store, (state) => state.hasFailedSave);
  return (
    hasFailedSave && (
      <Banner isError icon="warning" message={t('editor.saveFailed')} style={layout.gutterMargin} />
    )
  );
}
