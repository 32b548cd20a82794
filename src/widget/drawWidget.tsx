'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  type HexColor,
  TextWidget,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetContent } from '../model/widget';
import { DARK_PALETTE, getNoteColor, LIGHT_PALETTE, type Palette } from '../theme/palette';
import { radius, space, typography } from '../theme/tokens';

// The library calls these elements as plain functions, so they cannot use hooks or fragments.
function drawTheme(
  { heading, link, colorId, rows }: WidgetContent,
  palette: Palette,
): ReactElement {
  const color = palette.text as HexColor;
  const lines = rows.map((row) => ({
    ...row,
    style: { fontSize: typography.detail.fontSize, paddingVertical: space.sm },
  }));
  const headingLine = {
    text: heading,
    link,
    maxLines: 2,
    style: { fontSize: typography.title.fontSize, fontWeight: typography.title.fontWeight },
  };

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={[heading, ...rows.map((row) => row.text)].join('\n')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: space.md,
        borderRadius: radius.sheet,
        backgroundColor: getNoteColor(palette, colorId) as HexColor,
      }}
    >
      {(heading === '' ? lines : [headingLine, ...lines]).map((line, index) => (
        <TextWidget
          key={index}
          text={line.text}
          maxLines={line.maxLines}
          truncate="END"
          clickAction="OPEN_URI"
          clickActionData={{ uri: line.link }}
          style={{ ...line.style, color, width: 'match_parent' }}
        />
      ))}
    </FlexWidget>
  );
}

export function drawWidget(content: WidgetContent): WidgetRepresentation {
  return { light: drawTheme(content, LIGHT_PALETTE), dark: drawTheme(content, DARK_PALETTE) };
}
