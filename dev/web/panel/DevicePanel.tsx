import './panel.css';

import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { CalendarSection } from './CalendarSection';
import { CaptureSection } from './CaptureSection';
import type { PanelProps } from './controls';
import { HomeScreenSection } from './HomeScreenSection';
import { NotificationSection } from './NotificationSection';
import { PhoneSection } from './PhoneSection';

const MIN_WINDOW_WIDTH = 900;

/** The rest of the simulated phone, beside the app. */
export function DevicePanel({ simulator }: PanelProps): ReactNode {
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) return null;

  return (
    <aside className="panel" aria-label="Device panel">
      <PhoneSection simulator={simulator} />
      <CaptureSection simulator={simulator} />
      <HomeScreenSection simulator={simulator} />
      <NotificationSection simulator={simulator} />
      <CalendarSection simulator={simulator} />
    </aside>
  );
}
