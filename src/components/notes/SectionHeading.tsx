import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Section } from '../../model/sections';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { AppText } from '../AppText';

export function SectionHeading({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.heading]}>
      <AppText role="heading" variant="section" tone="quiet" style={layout.shrink}>
        {t(`home.${section}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.sm, paddingTop: space.md, paddingBottom: space.xs },
});
