import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeTimeSheet } from './ChangeTimeSheet';
import { ListRow } from '../../../components/ListRow';
import type { NoteDate } from '../../../model/note';
import { promptOverlay } from '../../../store/overlays';
import type { SessionProps } from '../editorContext';

export function ChangeTimeRow({ session, date }: SessionProps & { date: NoteDate }): ReactNode {
  const { t } = useTranslation();

  async function changeTime(): Promise<void> {
    const nextDate = await promptOverlay<NoteDate>((onAnswer) => (
      <ChangeTimeSheet initialDate={date} onSave={onAnswer} />
    ));
    if (nextDate) session.setAttributes({ date: nextDate });
  }

  return <ListRow icon="clock" label={t('calendar.changeTime')} onPress={changeTime} />;
}
