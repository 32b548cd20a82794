import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColorNames } from '../../hooks/useColorNames';
import type { Section } from '../../model/sections';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';

export function SectionHeading({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation();
  const { getColorName } = useColorNames();
  return (
    <View style={[layout.row, styles.heading]}>
      {typeof section === 'number' && <ColorDot colorId={section} />}
      <AppText role="heading" variant="section" tone="quiet" style={layout.shrink}>
        {typeof section === 'number' ? getColorName(section) : t(`home.${section}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.sm, paddingTop: space.md, paddingBottom: space.xs },
});
