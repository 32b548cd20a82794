import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable, type TouchableProps } from './Touchable';
import { layout } from '../theme/layout';
import type { Tone } from '../theme/palette';

export interface ListRowProps extends TouchableProps {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  label,
  detail,
  icon,
  tone,
  leading,
  trailing,
  style,
  ...props
}: ListRowProps): ReactNode {
  return (
    <Touchable {...props} style={[layout.listRow, style]}>
      {icon ? <Icon name={icon} tone={tone} /> : leading}
      <View style={layout.fill}>
        <AppText tone={tone} numberOfLines={2}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="help" tone="quiet" numberOfLines={3}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}
