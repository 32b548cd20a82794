import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { usePalette } from '../../../hooks/usePalette';
import { layout } from '../../../theme/layout';

interface EventPreviewProps {
  title: string;
  includesText: boolean;
}

export function EventPreview({ title, includesText }: EventPreviewProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View style={[layout.callout, { backgroundColor: palette.tint }]}>
      <AppText variant="caption" tone="quiet">
        {t('calendar.willCopy')}
      </AppText>
      <AppText variant="button" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="help" tone="quiet">
        {t(includesText ? 'calendar.copiesText' : 'calendar.copiesLink')}
      </AppText>
    </View>
  );
}
