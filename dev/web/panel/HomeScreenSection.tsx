import { type ReactNode, useState } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { PanelProps } from './controls';
import { DARK_PALETTE, getNoteColor, LIGHT_PALETTE } from '../../../src/theme/palette';

export function HomeScreenSection({ simulator: { android, links } }: PanelProps): ReactNode {
  const { widgets, floatingWindow } = useStore(android.store);
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const [isCollapsed, setCollapsed] = useState(false);
  const openLink = (url: string): void => links.sendIntent({ type: 'link', url });

  return (
    <section>
      <h2>Android home screen</h2>
      <button onClick={() => android.requestWidget()}>Place a widget</button>
      {Object.entries(widgets).map(
        ([widgetId, content]) =>
          content && (
            <div key={widgetId}>
              <article
                aria-label="Widget"
                style={{ color: palette.text, background: getNoteColor(palette, content.colorId) }}
              >
                <strong onClick={() => openLink(content.link)}>{content.heading}</strong>
                {content.rows.map(({ text, link }) => (
                  <p key={link} dir="auto" onClick={() => openLink(link)}>
                    {text}
                  </p>
                ))}
              </article>
              <button onClick={() => android.store.setState({ setupWidgetId: widgetId })}>
                Configure widget
              </button>
            </div>
          ),
      )}
      {floatingWindow && (
        <article
          aria-label="Floating note"
          style={{ color: floatingWindow.textColor, background: floatingWindow.backgroundColor }}
        >
          <strong>{floatingWindow.title}</strong>
          <p hidden={isCollapsed} dir="auto" onClick={() => openLink(floatingWindow.link)}>
            {floatingWindow.text}
          </p>
          <div>
            <button onClick={() => setCollapsed(!isCollapsed)}>
              {floatingWindow.collapseLabel}
            </button>
            <button onClick={() => android.closeWindow()}>Close floating note</button>
          </div>
        </article>
      )}
    </section>
  );
}
