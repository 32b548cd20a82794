import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface InertViewProps extends ViewProps {
  /** Hides the content from touch, keyboard focus and screen readers. */
  inert: boolean;
}

export function InertView({ style, ...props }: InertViewProps): ReactNode {
  // Never flattened, since re-parenting its children on Android would drop their focus.
  return (
    <View
      {...props}
      collapsable={false}
      aria-hidden={props.inert}
      style={[style, props.inert && { pointerEvents: 'none' }]}
    />
  );
}
