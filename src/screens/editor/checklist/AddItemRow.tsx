import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from './ActionRow';
import { addItem } from './checklistCommands';
import { useEditor } from '../editorContext';

export function AddItemRow(): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor();
  return (
    <ActionRow
      icon="plus"
      tone="accentText"
      label={t('checklist.addItem')}
      onPress={() => addItem(editor)}
    />
  );
}
