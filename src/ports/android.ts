import type { WidgetContent } from '../model/widget';

export interface FloatingContent {
  title: string;
  text: string;
  link: string;
  backgroundColor: string;
  textColor: string;
  collapseLabel: string;
  closeLabel: string;
  /** The window of a locked note also closes when the screen turns off. */
  locked: boolean;
  /** The window times this itself, because JavaScript timers stop in the background. */
  closeAfterMs: number | null;
}

export interface AndroidSystemPort {
  canDrawOverlays(): Promise<boolean>;
  openOverlaySettings(): Promise<void>;
  /** Opens the floating window, or updates it. */
  showWindow(content: FloatingContent): Promise<void>;
  isWindowOpen(): Promise<boolean>;
  closeWindow(): Promise<void>;
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
}

export interface WidgetPort {
  /** Resolves to false if the launcher cannot add a widget on request. */
  requestWidget(): Promise<boolean>;
  redrawWidgets(getContent: (widgetId: string) => Promise<WidgetContent>): Promise<void>;
}

export interface AndroidFeatures {
  system: AndroidSystemPort;
  widgets: WidgetPort;
}
