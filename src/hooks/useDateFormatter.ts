import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';
import { DateFormatter } from '../i18n/dateFormatter';

export function useDateFormatter(): DateFormatter {
  const { language, regional } = useStore(useServices().locale.store);
  return useMemo(() => new DateFormatter(language, regional), [language, regional]);
}
