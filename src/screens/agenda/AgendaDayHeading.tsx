import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { parseDayKey } from '../../model/days';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';

interface AgendaDayHeadingProps {
  day: string;
  isEmpty: boolean;
}

export function AgendaDayHeading({ day, isEmpty }: AgendaDayHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { startNote } = useAppNavigation();
  const dayName = useDateFormatter().formatDay(parseDayKey(day));

  return (
    <View style={styles.heading}>
      <View style={layout.row}>
        <AppText role="heading" variant="section" tone="quiet" style={layout.fill}>
          {dayName}
        </AppText>
        <IconButton
          icon="plus"
          isActive
          label={t('agenda.newNote', { day: dayName })}
          onPress={() => startNote({ type: 'text', attributes: { date: { allDay: true, day } } })}
        />
      </View>
      {isEmpty && (
        <AppText variant="detail" tone="quiet">
          {t('agenda.emptyDay')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingStart: space.lg, paddingEnd: 6 },
});
