import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Checkbox } from '../../../components/Checkbox';
import { type Draft, isBlank } from '../../../model/note';
import { PaletteContext } from '../../../store/contexts';
import { layout } from '../../../theme/layout';
import { getNoteColor, LIGHT_PALETTE } from '../../../theme/palette';
import { space } from '../../../theme/tokens';

interface NoteImageProps {
  ref: Ref<View>;
  draft: Draft;
  colorId: number;
  onHeightChange: (height: number) => void;
}

/** The note as it is captured for a PNG. It is laid out but clipped from view. */
export function NoteImage({
  ref,
  draft: { title, content },
  colorId,
  onHeightChange,
}: NoteImageProps): ReactNode {
  return (
    <PaletteContext value={LIGHT_PALETTE}>
      <View aria-hidden style={styles.clip}>
        <View
          ref={ref}
          collapsable={false}
          style={[styles.page, { backgroundColor: getNoteColor(LIGHT_PALETTE, colorId) }]}
          onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        >
          {!isBlank(title) && (
            <AppText variant="display" alignedBy={title}>
              {title}
            </AppText>
          )}
          {content.type === 'text' ? (
            <View>
              {content.body.split('\n').map((line, index) => (
                <AppText key={index} alignedBy={line} variant="body">
                  {line || ' '}
                </AppText>
              ))}
            </View>
          ) : (
            content.items
              .filter((item) => !isBlank(item.text))
              .map(({ id, text, checked }) => (
                <View key={id} style={styles.item}>
                  <Checkbox checked={checked} />
                  <AppText
                    variant="body"
                    tone={checked ? 'quiet' : 'text'}
                    style={[layout.fill, checked && layout.strikethrough]}
                  >
                    {text}
                  </AppText>
                </View>
              ))
          )}
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  clip: { height: 0, overflow: 'hidden' },
  page: { position: 'absolute', width: 400, gap: space.md, padding: space.xxl },
  item: { flexDirection: 'row', gap: space.md },
});
