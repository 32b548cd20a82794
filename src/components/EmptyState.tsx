import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from '../theme/layout';
import { space } from '../theme/tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.icon}>
        <Icon name={icon} size={64} />
      </View>
      <AppText role="heading" variant="headline" style={layout.centerText}>
        {title}
      </AppText>
      {hint && (
        <AppText variant="detail" tone="quiet" style={styles.hint}>
          {hint}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
    paddingBottom: 96,
  },
  icon: { opacity: 0.35, marginBottom: space.sm },
  hint: { maxWidth: 320, textAlign: 'center' },
  actions: { gap: space.sm, marginTop: space.md, minWidth: 200, maxWidth: '100%' },
});
