import { useContext } from 'react';

import { PaletteContext } from '../store/contexts';
import type { Palette } from '../theme/palette';

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
