import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Preview } from '../../model/summary';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Checkbox } from '../Checkbox';
import { Icon } from '../Icon';

const MAX_LINE_COUNT = 7;

export function NotePreview({ preview }: { preview: Preview }): ReactNode {
  const { t } = useTranslation();

  if (preview.type === 'locked') {
    return (
      <View style={layout.row}>
        <Icon name="lock" size={size.smallIcon} />
        <AppText variant="detail" tone="quiet">
          {t('note.locked')}
        </AppText>
      </View>
    );
  }

  if (preview.type === 'text') {
    return (
      preview.text !== '' && (
        <AppText variant="detail" numberOfLines={MAX_LINE_COUNT} alignedBy={preview.text}>
          {preview.text}
        </AppText>
      )
    );
  }

  return (
    preview.itemCount > 0 && (
      <View style={styles.items}>
        {preview.items.map((item, index) => (
          <View key={index} style={layout.row}>
            <Checkbox checked={item.checked} size={14} />
            <AppText
              variant="detail"
              tone={item.checked ? 'quiet' : 'text'}
              numberOfLines={1}
              style={[layout.shrink, item.checked && layout.strikethrough]}
            >
              {item.text}
            </AppText>
          </View>
        ))}
        <AppText variant="caption" tone="quiet" style={styles.progress}>
          {t('note.progress', { checked: preview.checkedCount, total: preview.itemCount })}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  items: { gap: space.xxs },
  progress: { marginTop: space.xs },
});
