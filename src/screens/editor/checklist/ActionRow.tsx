import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { IconName } from '../../../components/icons';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { layout } from '../../../theme/layout';
import type { Tone } from '../../../theme/palette';
import { size } from '../../../theme/tokens';

interface ActionRowProps extends TouchableProps {
  icon: IconName;
  label: string;
  tone: Tone;
}

/** A row whose icon and label line up with the checkboxes and text of the items. */
export function ActionRow({ icon, label, tone, style, ...props }: ActionRowProps): ReactNode {
  return (
    <Touchable {...props} style={[layout.row, styles.row, style]}>
      <Icon name={icon} tone={tone} />
      <AppText variant="body" tone={tone} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touchTarget, gap: 17, paddingStart: size.touchTarget + 5 },
});
