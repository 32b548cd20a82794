import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { NoteTemplate } from '../../model/note';

interface HomeEmptyStateProps {
  onCreate: (template: NoteTemplate) => void;
}

export function HomeEmptyState({ onCreate }: HomeEmptyStateProps): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState icon="note" title={t('home.emptyTitle')} hint={t('home.emptyHint')}>
      <Button icon="text" label={t('home.newNote')} onPress={() => onCreate({ type: 'text' })} />
      <Button
        icon="checklist"
        variant="outlined"
        label={t('home.newChecklist')}
        onPress={() => onCreate({ type: 'checklist' })}
      />
    </EmptyState>
  );
}
