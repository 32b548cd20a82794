import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { useColorNames } from '../../hooks/useColorNames';
import { useLabelList } from '../../hooks/useLabelList';
import { toggleValue } from '../../model/collections';
import { EMPTY_FILTER, isFilterSet, type NoteFilter } from '../../model/filters';
import { homeFilterStore } from '../../store/homeFilter';

interface FilterOption {
  key: string;
  label: string;
  colorId?: number;
  isSelected: boolean;
  /** What pressing the chip does to the filter. */
  patch: Partial<NoteFilter>;
}

interface FilterChipsProps {
  filter: NoteFilter;
  usedColorIds?: readonly number[];
}

export const FilterChips = memo(function FilterChips({
  filter,
  usedColorIds = [],
}: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { getColorName } = useColorNames();
  const labels = useLabelList();
  const { labelIds, isUnlabeled } = filter;

  const options = labels.map(({ id, name }): FilterOption => ({
    key: id,
    label: name,
    isSelected: labelIds.includes(id),
    patch: { labelIds: toggleValue(labelIds, id), isUnlabeled: false },
  }));
  if (labels.length > 0 || isUnlabeled) {
    options.push({
      key: 'unlabeled',
      label: t('filter.unlabeled'),
      isSelected: isUnlabeled,
      patch: { labelIds: [], isUnlabeled: !isUnlabeled },
    });
  }
  for (const colorId of new Set([...usedColorIds, filter.colorId])) {
    if (colorId === null) continue;
    const isSelected = colorId === filter.colorId;
    options.push({
      key: `color-${colorId}`,
      label: getColorName(colorId),
      colorId,
      isSelected,
      patch: { colorId: isSelected ? null : colorId },
    });
  }

  // Chosen chips go first and the key scrolls the row back, so the filter is always in view.
  options.sort((first, second) => Number(second.isSelected) - Number(first.isSelected));
  return (
    <ChipRow
      key={JSON.stringify(filter)}
      trailing={
        isFilterSet(filter) && (
          <IconButton
            icon="clearFilter"
            label={t('filter.showAll')}
            isActive
            onPress={() => homeFilterStore.setState(EMPTY_FILTER)}
          />
        )
      }
    >
      {options.map(({ key, patch, ...chip }) => (
        <Chip key={key} role="checkbox" {...chip} onPress={() => homeFilterStore.setState(patch)} />
      ))}
    </ChipRow>
  );
});
