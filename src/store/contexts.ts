import { createContext } from 'react';

import type { Direction } from '../model/languages';
import type { Runtime } from '../services/runtime';
import type { Services } from '../services/services';
import { LIGHT_PALETTE } from '../theme/palette';

export const RuntimeContext = createContext<Runtime | null>(null);
export const ServicesContext = createContext<Services | null>(null);
export const DirectionContext = createContext<Direction>('ltr');
export const PaletteContext = createContext(LIGHT_PALETTE);
