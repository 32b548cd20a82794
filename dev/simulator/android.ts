import type { StoreApi } from 'zustand/vanilla';

import type { SimulatedPermissions } from './permissions';
import { createPersistedStore, type KeyValueStorage } from './persistedStore';
import type { SimulatedSystem } from './system';
import type { WidgetContent } from '../../src/model/widget';
import type { AndroidSystemPort, FloatingContent, WidgetPort } from '../../src/ports/android';

interface AndroidState {
  /** Maps a widget id to what was last drawn in it. */
  widgets: Record<string, WidgetContent | null>;
  floatingWindow: FloatingContent | null;
  /** The widget whose setup screen is open. */
  setupWidgetId: string | null;
}

/** The launcher's widgets and the floating window. */
export class SimulatedAndroid implements AndroidSystemPort, WidgetPort {
  readonly store: StoreApi<AndroidState>;
  /** Plays the part of the widget task. The entry point sets it. */
  onWidgetAdded: (widgetId: string) => Promise<void> = async () => {};

  constructor(
    storage: KeyValueStorage,
    private readonly permissions: SimulatedPermissions,
    private readonly system: SimulatedSystem,
  ) {
    this.store = createPersistedStore<AndroidState>(storage, 'android', {
      widgets: {},
      floatingWindow: null,
      setupWidgetId: null,
    });
    // Windows end with the process.
    this.store.setState({ floatingWindow: null, setupWidgetId: null });
  }

  async requestWidget(): Promise<boolean> {
    const widgetId = String(Object.keys(this.store.getState().widgets).length + 1);
    this.setWidget(widgetId, null);
    await this.onWidgetAdded(widgetId);
    return true;
  }

  async redrawWidgets(getContent: (widgetId: string) => Promise<WidgetContent>): Promise<void> {
    for (const widgetId of Object.keys(this.store.getState().widgets))
      this.setWidget(widgetId, await getContent(widgetId));
  }

  async canDrawOverlays(): Promise<boolean> {
    return this.permissions.isGranted('overlay');
  }

  async openOverlaySettings(): Promise<void> {
    this.permissions.requestPermission('overlay');
    this.system.leaveAndReturn();
  }

  async showWindow(floatingWindow: FloatingContent): Promise<void> {
    this.store.setState({ floatingWindow });
  }

  async isWindowOpen(): Promise<boolean> {
    return this.store.getState().floatingWindow !== null;
  }

  async closeWindow(): Promise<void> {
    this.store.setState({ floatingWindow: null });
  }

  async canScheduleExactAlarms(): Promise<boolean> {
    return this.permissions.isGranted('exactAlarms');
  }

  async openExactAlarmSettings(): Promise<void> {
    this.permissions.requestPermission('exactAlarms');
    this.system.leaveAndReturn();
  }

  private setWidget(widgetId: string, content: WidgetContent | null): void {
    this.store.setState(({ widgets }) => ({ widgets: { ...widgets, [widgetId]: content } }));
  }
}
