import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from './ActionRow';
import { usePalette } from '../../../hooks/usePalette';
import { selectItems, useEditorState } from '../editorContext';

interface CheckedHeadingProps {
  isExpanded: boolean;
  onToggle: () => void;
}

export function CheckedHeading({ isExpanded, onToggle }: CheckedHeadingProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const count = useEditorState((state) => selectItems(state).filter((item) => item.checked).length);

  return (
    <ActionRow
      icon={isExpanded ? 'expand' : 'next'}
      tone="quiet"
      label={t('checklist.checkedCount', { count })}
      aria-expanded={isExpanded}
      style={{ borderTopWidth: 1, borderColor: palette.subtleFill }}
      onPress={onToggle}
    />
  );
}
