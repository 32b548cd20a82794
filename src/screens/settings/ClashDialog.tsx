import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { SwitchRow } from '../../components/SwitchRow';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { buildPreview, getDisplayTitle } from '../../model/summary';
import type { ClashDecision } from '../../services/backup/backupService';
import type { Clash } from '../../services/backup/restorePlan';
import { promptOverlay } from '../../store/overlays';

interface ClashAnswer {
  decision: ClashDecision;
  appliesToAll: boolean;
}

interface ClashDialogProps {
  clash: Clash;
  remainingCount: number;
  onAnswer: (answer: ClashAnswer) => void;
}

function ClashDialog({
  clash: { local, restored },
  remainingCount,
  onAnswer,
}: ClashDialogProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const [appliesToAll, setAppliesToAll] = useState(false);
  const name =
    getDisplayTitle({ title: local.title, preview: buildPreview(local) }) || t('note.untitled');

  return (
    <Dialog
      title={t('backup.clashTitle', { name })}
      message={t('backup.clashMessage', {
        localTime: dates.formatDayAndTime(local.updatedAt),
        backupTime: dates.formatDayAndTime(restored.updatedAt),
      })}
      confirmLabel={t('backup.keepBoth')}
      alternative={{
        label: t('common.replace'),
        onPress: () => onAnswer({ decision: 'replace', appliesToAll }),
      }}
      onConfirm={() => onAnswer({ decision: 'keepBoth', appliesToAll })}
    >
      {remainingCount > 1 && (
        <SwitchRow
          label={t('backup.forAll', { total: remainingCount })}
          value={appliesToAll}
          style={styles.flushRow}
          onChange={setAppliesToAll}
        />
      )}
    </Dialog>
  );
}

/** Returns a function for one restore. It stops asking once the user answers for all. */
export function createClashPrompt(): (
  clash: Clash,
  remainingCount: number,
) => Promise<ClashDecision | undefined> {
  let answer: ClashAnswer | undefined;

  return async (clash, remainingCount) => {
    if (!answer?.appliesToAll) {
      answer = await promptOverlay<ClashAnswer>((onAnswer) => (
        <ClashDialog clash={clash} remainingCount={remainingCount} onAnswer={onAnswer} />
      ));
    }
    return answer?.decision;
  };
}

const styles = StyleSheet.create({
  flushRow: { paddingHorizontal: 0 },
});
