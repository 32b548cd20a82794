import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { usePalette } from '../../hooks/usePalette';
import { radius, space } from '../../theme/tokens';

interface SettingsCardProps {
  title: string;
  help?: string;
  children: ReactNode;
}

export function SettingsCard({ title, help, children }: SettingsCardProps): ReactNode {
  const palette = usePalette();

  return (
    <View style={[styles.card, { backgroundColor: palette.surface, borderColor: palette.border }]}>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        {help && (
          <AppText variant="help" tone="quiet">
            {help}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, borderWidth: 1, borderRadius: radius.card },
  header: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
