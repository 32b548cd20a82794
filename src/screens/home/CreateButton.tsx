import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CreateAction, CreateMenu } from './CreateMenu';
import { FloatingButton } from './FloatingButton';
import type { NoteTemplate } from '../../model/note';
import { openOverlay } from '../../store/overlays';

interface CreateButtonProps {
  onCreate: (template: NoteTemplate) => void;
}

export function CreateButton({ onCreate }: CreateButtonProps): ReactNode {
  const { t } = useTranslation();

  const actions: CreateAction[] = [
    { icon: 'text', label: t('home.newNote'), onPress: () => onCreate({ type: 'text' }) },
    {
      icon: 'checklist',
      label: t('home.newChecklist'),
      onPress: () => onCreate({ type: 'checklist' }),
    },
  ];

  return (
    <FloatingButton
      icon="plus"
      aria-label={t('home.create')}
      onPress={() => openOverlay(<CreateMenu actions={actions} />)}
      onLongPress={() => onCreate({ type: 'text' })}
    />
  );
}
