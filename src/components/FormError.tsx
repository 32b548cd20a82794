import type { ReactNode } from 'react';

import { AppText } from './AppText';

export function FormError({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <AppText role="alert" aria-live="assertive" variant="help" tone="danger">
      {message}
    </AppText>
  ) : null;
}
