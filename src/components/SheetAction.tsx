import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { useOverlay } from '../hooks/useOverlay';

/** A row that closes its sheet and then acts. */
export function SheetAction({ onPress, ...props }: ListRowProps): ReactNode {
  const { close } = useOverlay();
  return (
    <ListRow
      {...props}
      onPress={() => {
        close();
        return onPress();
      }}
    />
  );
}
