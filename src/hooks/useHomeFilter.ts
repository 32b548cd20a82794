import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useLabelList } from './useLabelList';
import type { NoteFilter } from '../model/filters';
import { homeFilterStore } from '../store/homeFilter';

/** Returns Home's filter, without any label that no longer exists. */
export function useHomeFilter(): NoteFilter {
  const filter = useStore(homeFilterStore);
  const labels = useLabelList();

  return useMemo(
    () => ({
      ...filter,
      labelIds: filter.labelIds.filter((id) => labels.some((label) => label.id === id)),
    }),
    [filter, labels],
  );
}
