import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { LabelRow } from './LabelRow';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { NameDialog } from '../../components/NameDialog';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { readLabelCounts } from '../../db/labels';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useLabelList } from '../../hooks/useLabelList';
import { useServices } from '../../hooks/useServices';
import { openOverlay } from '../../store/overlays';
import { cacheKeys } from '../../store/queryClient';
import { layout } from '../../theme/layout';

export function LabelsScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const labels = useLabelList();
  const counts = useDatabaseQuery(cacheKeys.labelCounts, (reader) => readLabelCounts(reader));

  const openNewLabelDialog = (): void =>
    openOverlay(
      <NameDialog title={t('labels.new')} onSave={(name) => services.labels.addLabel(name)} />,
    );

  return (
    <Screen>
      <ScreenHeader leading="back" title={t('labels.edit')} />
      {labels.length === 0 ? (
        <EmptyState icon="label" title={t('labels.emptyTitle')} hint={t('labels.emptyHint')}>
          <Button icon="plus" label={t('labels.new')} onPress={openNewLabelDialog} />
        </EmptyState>
      ) : (
        <FlatList
          data={labels}
          ListHeaderComponent={
            <ListRow
              icon="plus"
              tone="accentText"
              label={t('labels.new')}
              onPress={openNewLabelDialog}
            />
          }
          renderItem={({ item: label }) => (
            <LabelRow label={label} noteCount={counts?.[label.id] ?? 0} />
          )}
          contentContainerStyle={layout.readableWidth}
        />
      )}
    </Screen>
  );
}
