import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DrawerRow } from './DrawerRow';
import { AppText } from '../components/AppText';
import { readLabelCounts } from '../db/labels';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useLabelList } from '../hooks/useLabelList';
import { cacheKeys } from '../store/queryClient';

interface DrawerLabelsProps {
  isDrawerOpen: boolean;
  currentIds: readonly string[];
  onSelect: (labelId: string) => void;
}

export function DrawerLabels({ isDrawerOpen, currentIds, onSelect }: DrawerLabelsProps): ReactNode {
  const { t } = useTranslation();
  const labels = useLabelList();
  const counts = useDatabaseQuery(
    cacheKeys.labelCounts,
    (reader) => readLabelCounts(reader),
    isDrawerOpen,
  );

  return labels.map(({ id, name }) => (
    <DrawerRow
      key={id}
      icon="label"
      label={name}
      aria-label={`${name}, ${t('note.count', { count: counts?.[id] ?? 0 })}`}
      isCurrent={currentIds.includes(id)}
      trailing={
        counts && (
          <AppText variant="help" tone="quiet">
            {counts[id] ?? 0}
          </AppText>
        )
      }
      onPress={() => onSelect(id)}
    />
  ));
}
