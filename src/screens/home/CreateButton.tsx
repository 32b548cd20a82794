import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CreateAction, CreateMenu } from './CreateMenu';
import { FloatingButton } from './FloatingButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { NoteTemplate } from '../../model/note';
import { openOverlay } from '../../store/overlays';

interface CreateButtonProps {
  /** What a new note takes from Home's filter. */
  defaults: Partial<NoteTemplate>;
}

export function CreateButton({ defaults }: CreateButtonProps): ReactNode {
  const { navigation, startNote } = useAppNavigation();
  const { t } = useTranslation();

  const actions: CreateAction[] = [
    {
      icon: 'text',
      label: t('home.newNote'),
      onPress: () => startNote({ ...defaults, type: 'text' }),
    },
    {
      icon: 'checklist',
      label: t('home.newChecklist'),
      onPress: () => startNote({ ...defaults, type: 'checklist' }),
    },
    {
      icon: 'scan',
      label: t('scanner.title'),
      onPress: () => navigation.navigate('Scanner', { defaults }),
    },
    {
      icon: 'dictate',
      label: t('tools.dictate'),
      onPress: () => startNote({ ...defaults, type: 'text' }, { startsDictation: true }),
    },
  ];

  return (
    <FloatingButton
      icon="plus"
      aria-label={t('home.create')}
      onPress={() => openOverlay(<CreateMenu actions={actions} />)}
      onLongPress={() => startNote({ ...defaults, type: 'text' })}
    />
  );
}
