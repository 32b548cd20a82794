import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { NoteCollection } from '../../components/notes/NoteCollection';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { BulkActions } from '../../components/selection/BulkActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useServices';

export function ArchiveScreen(): ReactNode {
  const { t } = useTranslation();
  const { showNote } = useAppNavigation();
  const sort = useSetting('sort');

  return (
    <Screen>
      <NoteCollection
        header={<ScreenHeader leading="menu" title={t('archive.title')} />}
        query={{ status: 'archived', sort }}
        emptyState={
          <EmptyState
            icon="archive"
            title={t('archive.emptyTitle')}
            hint={t('archive.emptyHint')}
          />
        }
        renderActions={(selection) => <BulkActions {...selection} isArchived />}
        onPressNote={showNote}
      />
    </Screen>
  );
}
