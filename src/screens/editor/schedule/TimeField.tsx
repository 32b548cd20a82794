import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { usePalette } from '../../../hooks/usePalette';
import { useServices } from '../../../hooks/useServices';
import { layout } from '../../../theme/layout';

interface TimeFieldProps {
  time: Date;
  onChange: (time: Date) => void;
}

export function TimeField({ time, onChange }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = usePalette();
  const dates = useDateFormatter();
  const { TimePicker } = useServices().device.views;
  const label = t('date.time');

  return (
    <View style={layout.listRow}>
      <Icon name="clock" />
      <AppText style={layout.fill}>{label}</AppText>
      <TimePicker
        label={label}
        value={time}
        is24Hour={dates.regional.uses24HourClock}
        isDark={isDark}
        onChange={onChange}
        renderButton={(onPress) => (
          <Button
            variant="outlined"
            label={dates.formatTime(time)}
            accessibilityHint={label}
            onPress={onPress}
          />
        )}
      />
    </View>
  );
}
