import { memo, type ReactNode } from 'react';

import { type IconName, ICONS } from './icons';
import { usePalette } from '../hooks/usePalette';
import type { Tone } from '../theme/palette';
import { size as sizes } from '../theme/tokens';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon = memo(function Icon({
  name,
  size = sizes.icon,
  tone = 'quiet',
}: IconProps): ReactNode {
  const palette = usePalette();
  const Glyph = ICONS[name];
  return <Glyph size={size} color={palette[tone]} style={{ flexShrink: 0 }} aria-hidden />;
});
