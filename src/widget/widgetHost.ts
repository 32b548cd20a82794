import {
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetRepresentation,
  type WidgetTaskHandler,
} from 'react-native-android-widget';

import { drawWidget } from './drawWidget';
import { i18n } from '../i18n';
import type { WidgetContent } from '../model/widget';
import type { WidgetPort } from '../ports/android';
import { buildMessageWidget } from '../services/android/widgetContent';
import type { Runtime } from '../services/runtime';

/** Also in app.config.ts. */
const WIDGET_NAME = 'Note';

/** Connects the widget library to the app. */
export class WidgetHost implements WidgetPort {
  constructor(private readonly grantImageAccess: () => Promise<void>) {}

  requestWidget(): Promise<boolean> {
    return requestPinWidget({ widgetName: WIDGET_NAME });
  }

  redrawWidgets(getContent: (widgetId: string) => Promise<WidgetContent>): Promise<void> {
    return requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: ({ widgetId }) => this.renderContent(() => getContent(String(widgetId))),
    });
  }

  /** Android runs the handler with or without the app on screen, so it shares the app's runtime. */
  createTaskHandler(runtime: Runtime): WidgetTaskHandler {
    return async ({ widgetAction, widgetInfo, renderWidget }) => {
      const widgetId = String(widgetInfo.widgetId);

      renderWidget(
        await this.renderContent(async () => {
          const { widgets } = await runtime.getServices();
          if (!widgets) throw new Error('services.widgets is null in the widget task.');

          if (widgetAction === 'WIDGET_ADDED') await widgets.registerAddedWidget(widgetId);
          if (widgetAction === 'WIDGET_DELETED') await widgets.bindWidget(widgetId, undefined);
          return widgets.getContent(widgetId);
        }),
      );
    };
  }

  /** The library drops errors, which would leave the old text on the home screen. */
  private async renderContent(
    getContent: () => Promise<WidgetContent>,
  ): Promise<WidgetRepresentation> {
    try {
      await this.grantImageAccess();
      return drawWidget(await getContent());
    } catch {
      return drawWidget(buildMessageWidget(i18n.t('recovery.title')));
    }
  }
}
