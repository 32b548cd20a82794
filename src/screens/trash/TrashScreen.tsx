import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TrashActions } from './TrashActions';
import { TrashedNoteSheet } from './TrashedNoteSheet';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { NoteCollection } from '../../components/notes/NoteCollection';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useServices } from '../../hooks/useServices';
import type { NoteSummary } from '../../model/summary';
import { openOverlay } from '../../store/overlays';
import { layout } from '../../theme/layout';

function openTrashedNote(note: NoteSummary): void {
  openOverlay(<TrashedNoteSheet note={note} />);
}

export function TrashScreen(): ReactNode {
  const { t } = useTranslation();
  const { notes } = useServices();

  async function confirmPurge(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('trash.purgeTitle'),
      message: t('trash.purgeMessage'),
      confirmLabel: t('trash.purge'),
      isDestructive: true,
    });
    if (isConfirmed) await notes.purgeTrash();
  }

  return (
    <Screen>
      <NoteCollection
        header={<ScreenHeader leading="menu" title={t('trash.title')} />}
        query={{ status: 'trashed', sort: 'edited' }}
        banner={
          <Banner icon="clock" message={t('trash.retention')} style={layout.gutterMargin}>
            <Button variant="plainDanger" label={t('trash.purge')} onPress={confirmPurge} />
          </Banner>
        }
        emptyState={
          <EmptyState icon="trash" title={t('trash.emptyTitle')} hint={t('trash.retention')} />
        }
        renderActions={(selection) => <TrashActions {...selection} />}
        onPressNote={openTrashedNote}
      />
    </Screen>
  );
}
