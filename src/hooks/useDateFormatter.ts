import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from './useServices';
import { DateFormatter } from '../i18n/dateFormatter';

export function useDateFormatter(): DateFormatter {
  const { language } = useTranslation().i18n;
  const regional = useStore(useServices().regional);
  return useMemo(() => new DateFormatter(language, regional), [language, regional]);
}
