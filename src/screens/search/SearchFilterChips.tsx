import { type Dispatch, memo, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { DayRangeSheet } from './DayRangeSheet';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ColorSheet } from '../../components/sorting/ColorSheet';
import { LabelSheet } from '../../components/sorting/LabelSheet';
import { useColorNames } from '../../hooks/useColorNames';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLabelList } from '../../hooks/useLabelList';
import { parseDayKey } from '../../model/days';
import type { SearchFilter } from '../../model/filters';
import { openOverlay } from '../../store/overlays';

interface SearchFilterChipsProps {
  filter: SearchFilter;
  onChange: Dispatch<SetStateAction<SearchFilter>>;
}

/** Pressing a chip sets its filter, and pressing it again clears it. */
export const SearchFilterChips = memo(function SearchFilterChips({
  filter,
  onChange,
}: SearchFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { getColorName } = useColorNames();
  const { colorId, labelIds, editedDays } = filter;
  const labelNames = useLabelList()
    .filter((label) => labelIds.includes(label.id))
    .map((label) => label.name);
  const dayNames = editedDays
    ? [...new Set([editedDays.from, editedDays.to])].map((day) => dates.formatDay(parseDayKey(day)))
    : [];

  const patchFilter = (patch: Partial<SearchFilter>): void =>
    onChange((current) => ({ ...current, ...patch }));

  function toggleColorFilter(): void {
    if (colorId !== null) patchFilter({ colorId: null });
    else
      openOverlay(<ColorSheet selectedId={null} onSelect={(id) => patchFilter({ colorId: id })} />);
  }

  function setLabelRequired(labelId: string, isRequired: boolean): void {
    onChange((current) => {
      const otherIds = current.labelIds.filter((id) => id !== labelId);
      return { ...current, labelIds: isRequired ? [...otherIds, labelId] : otherIds };
    });
  }

  function toggleLabelFilter(): void {
    if (labelIds.length > 0) patchFilter({ labelIds: [] });
    else
      openOverlay(
        <LabelSheet canCreate={false} getInitialState={() => false} onToggle={setLabelRequired} />,
      );
  }

  function toggleDayFilter(): void {
    if (editedDays) patchFilter({ editedDays: null });
    else openOverlay(<DayRangeSheet onChange={(range) => patchFilter({ editedDays: range })} />);
  }

  return (
    <ChipRow>
      <Chip
        role="checkbox"
        icon="color"
        label={colorId === null ? t('tools.color') : getColorName(colorId)}
        isSelected={colorId !== null}
        onPress={toggleColorFilter}
      />
      <Chip
        role="checkbox"
        icon="label"
        label={labelNames.join(', ') || t('tools.labels')}
        isSelected={labelIds.length > 0}
        onPress={toggleLabelFilter}
      />
      <Chip
        role="checkbox"
        icon="calendar"
        label={dayNames.join(' – ') || t('search.dateRange')}
        isSelected={editedDays !== null}
        onPress={toggleDayFilter}
      />
      <Chip
        role="checkbox"
        icon="pin"
        label={t('home.pinned')}
        isSelected={filter.isPinned}
        onPress={() => patchFilter({ isPinned: !filter.isPinned })}
      />
      <Chip
        role="checkbox"
        icon="reminder"
        label={t('search.hasReminder')}
        isSelected={filter.hasReminder}
        onPress={() => patchFilter({ hasReminder: !filter.hasReminder })}
      />
      {(['checklist', 'text'] as const).map((noteType) => (
        <Chip
          key={noteType}
          role="checkbox"
          icon={noteType}
          label={t(`search.${noteType}`)}
          isSelected={filter.noteType === noteType}
          onPress={() => patchFilter({ noteType: filter.noteType === noteType ? null : noteType })}
        />
      ))}
    </ChipRow>
  );
});
