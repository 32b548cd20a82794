import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import type { TextSegment } from '../../model/search';

/** Goes inside a text element. */
export function HighlightedText({ segments }: { segments: readonly TextSegment[] }): ReactNode {
  const palette = usePalette();
  const matchStyle = { backgroundColor: palette.match, color: palette.onMatch };

  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} testID="search-match" style={matchStyle}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
