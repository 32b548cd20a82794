import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PanelProps } from './controls';

export function NotificationSection({ simulator: { notifications } }: PanelProps): ReactNode {
  const { scheduled, tray } = useStore(notifications.store);

  return (
    <section aria-label="Notification tray">
      <h2>Notification tray</h2>
      <p>{scheduled.length} scheduled</p>
      {tray.map((request) => (
        <article key={request.id}>
          <strong>{request.title}</strong>
          <p>{request.body}</p>
          <button onClick={() => notifications.tapNotification(request)}>Tap</button>
        </article>
      ))}
    </section>
  );
}
