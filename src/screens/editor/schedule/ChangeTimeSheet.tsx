import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteDateFields } from './NoteDateFields';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import type { NoteDate } from '../../../model/note';
import { layout } from '../../../theme/layout';

interface ChangeTimeSheetProps {
  initialDate: NoteDate;
  onSave: (date: NoteDate) => void;
}

export function ChangeTimeSheet({ initialDate, onSave }: ChangeTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);

  return (
    <Sheet title={t('calendar.changeTime')}>
      <NoteDateFields date={date} onChange={setDate} />
      <Button label={t('common.save')} style={layout.gutterMargin} onPress={() => onSave(date)} />
    </Sheet>
  );
}
