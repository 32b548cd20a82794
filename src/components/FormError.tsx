import type { ReactNode } from 'react';

import { LiveText } from './LiveText';

export function FormError({ message }: { message: string | undefined }): ReactNode {
  return message ? <LiveText role="alert" variant="help" tone="danger" text={message} /> : null;
}
