import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetAction } from '../../../components/SheetAction';
import { usePalette } from '../../../hooks/usePalette';
import { useServices } from '../../../hooks/useServices';
import { formatDraft } from '../../../model/listText';
import { openOverlay } from '../../../store/overlays';
import { postToast } from '../../../store/toasts';
import type { SessionProps } from '../editorContext';
import { ExportSheet } from '../export/ExportSheet';

/** The More sheet's ways to show a note outside the app. */
export function ShareActions({
  session,
  disabled,
}: SessionProps & { disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { device, exporter, floating, widgets, runSystemUi } = useServices();

  async function floatNote(): Promise<void> {
    await session.ensureStored();
    if (!(await floating?.floatNote(session.state, palette))) postToast(t('floating.allowFirst'));
  }

  async function addToWidget(): Promise<void> {
    await session.ensureStored();
    await widgets?.requestWidgetForNote(session.state.noteId);
  }

  return (
    <>
      <SheetAction
        icon="share"
        label={t('more.share')}
        disabled={disabled}
        onPress={() =>
          runSystemUi(() => device.system.shareText(formatDraft(session.draft)), 'handOff')
        }
      />
      <SheetAction
        icon="export"
        label={t('export.title')}
        disabled={disabled}
        onPress={() => openOverlay(<ExportSheet session={session} />)}
      />
      <SheetAction
        icon="print"
        label={t('export.print')}
        disabled={disabled}
        onPress={() => exporter.printNote(session.draft)}
      />
      {floating && (
        <SheetAction
          icon="float"
          label={t('floating.float')}
          disabled={disabled}
          onPress={floatNote}
        />
      )}
      {widgets && (
        <SheetAction
          icon="widget"
          label={t('widget.add')}
          disabled={disabled}
          onPress={addToWidget}
        />
      )}
    </>
  );
}
