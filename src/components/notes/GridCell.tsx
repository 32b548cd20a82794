import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** FlashList positions its columns from the left. This makes them follow the layout direction. */
export function GridCell({
  style,
  ref,
  onLayout,
  children,
}: ViewProps & { ref?: Ref<View> }): ReactNode {
  const { left: start, ...otherStyles } = StyleSheet.flatten(style) ?? {};
  return (
    <View ref={ref} style={{ ...otherStyles, start }} onLayout={onLayout}>
      {children}
    </View>
  );
}
