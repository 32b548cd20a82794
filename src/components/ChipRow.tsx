import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../theme/tokens';

interface ChipRowProps {
  /** Sits at the end of the row and does not scroll. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** One row of chips that scrolls sideways. */
export function ChipRow({ trailing, children }: ChipRowProps): ReactNode {
  return (
    <View style={[styles.row, Boolean(trailing) && styles.rowWithTrailing]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  rowWithTrailing: { paddingEnd: 6 },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
