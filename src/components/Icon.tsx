import { memo, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { type IconName, ICONS } from './icons';
import { usePalette } from '../hooks/usePalette';
import { DirectionContext } from '../store/contexts';
import type { Tone } from '../theme/palette';
import { size as sizes } from '../theme/tokens';

const DIRECTIONAL_ICONS: IconName[] = [
  'back',
  'next',
  'previous',
  'undo',
  'redo',
  'signIn',
  'signOut',
];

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
  const isMirrored = useContext(DirectionContext) === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  const Glyph = ICONS[name];
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Glyph size={size} color={palette[tone]} />
    </View>
  );
});
