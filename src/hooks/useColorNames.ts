import { useTranslation } from 'react-i18next';

import { useSetting } from './useServices';
import { COLOR_KEYS } from '../model/note';

interface ColorNames {
  getBuiltInName: (colorId: number) => string;
  /** The meaning that the user gave the color, or else its built-in name. */
  getColorName: (colorId: number) => string;
}

export function useColorNames(): ColorNames {
  const { t } = useTranslation();
  const customNames = useSetting('colorNames');
  const getBuiltInName = (colorId: number): string => t(`colors.${COLOR_KEYS[colorId] ?? 'none'}`);

  return {
    getBuiltInName,
    getColorName: (colorId) => customNames[colorId] || getBuiltInName(colorId),
  };
}
