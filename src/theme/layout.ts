import { StyleSheet } from 'react-native';

import { radius, size, space } from './tokens';

/** Layout styles that most components need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centerText: { textAlign: 'center' },
  strikethrough: { textDecorationLine: 'line-through' },
  gutterMargin: { marginHorizontal: space.lg, marginVertical: space.xs },
  topBar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  listRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: size.sheetRow,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  callout: { gap: space.xxs, padding: space.md, borderRadius: radius.card },
  paddedColumn: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  readableWidth: { width: '100%', maxWidth: size.maxContentWidth, alignSelf: 'center' },
  touchTarget: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
