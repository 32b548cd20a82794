import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SheetAction } from '../../../components/SheetAction';
import { SwitchRow } from '../../../components/SwitchRow';
import { removeCheckedItems, uncheckAllItems } from '../../../model/checklist';
import { editItems } from '../../../services/editor/commands';
import { selectItems, type SessionProps } from '../editorContext';

export function ChecklistOptions({ session }: SessionProps): ReactNode {
  const { t } = useTranslation();
  const items = useStore(session.store, selectItems);
  const moveChecked = useStore(session.store, (state) => state.attributes.moveChecked);
  const hasCheckedItems = items.some((item) => item.checked);

  return (
    <>
      <SwitchRow
        icon="moveDown"
        label={t('checklist.moveChecked')}
        value={moveChecked}
        onChange={(value) => session.setAttributes({ moveChecked: value })}
      />
      <SheetAction
        icon="uncheck"
        label={t('checklist.uncheckAll')}
        disabled={!hasCheckedItems}
        onPress={() => editItems(session, uncheckAllItems(items))}
      />
      <SheetAction
        icon="deleteChecked"
        label={t('checklist.deleteChecked')}
        disabled={!hasCheckedItems}
        onPress={() => editItems(session, removeCheckedItems(items))}
      />
    </>
  );
}
