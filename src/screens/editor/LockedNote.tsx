import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PinForm } from '../../components/lock/PinForm';
import { UnlockForm } from '../../components/lock/UnlockForm';
import { usePinPrompts } from '../../components/lock/usePinPrompts';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { readNote } from '../../db/noteReads';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useLockState } from '../../hooks/useLockState';
import { useServices } from '../../hooks/useServices';
import { cacheKeys } from '../../store/queryClient';

/** Asks for whichever PIN the note needs. The editor opens by itself once the key is there. */
export function LockedNote({ noteId }: { noteId: string }): ReactNode {
  const { t } = useTranslation();
  const { lock } = useServices();
  const { promptNewPin } = usePinPrompts();
  const { hasPin, isUnlocked, isAppLocked } = useLockState();
  const note = useDatabaseQuery(
    cacheKeys.note(noteId),
    async (reader) => (await readNote(reader, noteId)) ?? null,
  );
  const title = t('lock.noteLocked');

  function renderPrompt(): ReactNode {
    if (isAppLocked || note === undefined) return null;
    if (hasPin && !isUnlocked) return <UnlockForm title={title} />;

    const content = note?.content;
    if (content?.type === 'encrypted')
      return (
        <PinForm
          title={title}
          hint={t('errors.otherPinRequired')}
          onSubmit={(pin) => lock.addOtherPin(pin, content)}
        />
      );
    return (
      !hasPin && (
        <EmptyState icon="lock" title={title} hint={t('lock.needsPin')}>
          <Button label={t('lock.setPin')} onPress={promptNewPin} />
        </EmptyState>
      )
    );
  }

  return (
    <Screen>
      <ScreenHeader leading="back" title={note?.title.trim() || undefined} />
      {renderPrompt()}
    </Screen>
  );
}
