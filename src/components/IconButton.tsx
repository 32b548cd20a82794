import type { ReactNode } from 'react';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable, type TouchableProps } from './Touchable';
import { layout } from '../theme/layout';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
}

export function IconButton({ icon, label, isActive, style, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={[layout.touchTarget, style]}>
      <Icon name={icon} tone={isActive ? 'accentText' : 'quiet'} />
    </Touchable>
  );
}
