import { Dialog } from '../../../components/Dialog';
import { i18n } from '../../../i18n';
import { promptOverlay } from '../../../store/overlays';

/** Resolves to undefined if the user cancels. */
export function askEventAction(): Promise<'keep' | 'remove' | undefined> {
  return promptOverlay((onAnswer) => (
    <Dialog
      title={i18n.t('calendar.keepTitle')}
      message={i18n.t('calendar.keepMessage')}
      confirmLabel={i18n.t('calendar.keepEvent')}
      alternative={{ label: i18n.t('calendar.removeEvent'), onPress: () => onAnswer('remove') }}
      onConfirm={() => onAnswer('keep')}
    />
  ));
}
