import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { assertNewPin } from '../../model/credentials';
import { promptForm } from '../forms/FormDialog';
import { PIN_INPUT } from '../forms/inputTypes';

/** Each resolves to false if the user cancels. */
interface PinPrompts {
  promptNewPin: () => Promise<boolean>;
  promptCurrentPin: () => Promise<boolean>;
  /** Asks for the PIN unless the app is unlocked. With no PIN yet, it sets one up. */
  ensureUnlocked: () => Promise<boolean>;
}

export function usePinPrompts(): PinPrompts {
  const { t } = useTranslation();
  const { keyring, lock, settings } = useServices();

  const promptNewPin = (): Promise<boolean> =>
    promptForm({
      title: t('lock.newPinTitle'),
      message: t('lock.newPinWarning'),
      confirmLabel: t('lock.setPin'),
      fields: [
        { ...PIN_INPUT, name: 'pin', label: t('lock.pin'), errorCodes: ['pinInvalid'] },
        { ...PIN_INPUT, name: 'repeatedPin', label: t('lock.repeatPin') },
      ],
      async onSubmit({ pin, repeatedPin }) {
        assertNewPin(pin, repeatedPin);
        await lock.setPin(pin);
      },
    });

  const promptCurrentPin = (): Promise<boolean> =>
    promptForm({
      title: t('lock.currentPinTitle'),
      confirmLabel: t('common.continue'),
      fields: [{ ...PIN_INPUT, name: 'pin', label: t('lock.pin') }],
      onSubmit: ({ pin }) => lock.unlockWithPin(pin),
    });

  async function ensureUnlocked(): Promise<boolean> {
    if (keyring.isUnlocked) return true;
    return settings.getState().pin ? promptCurrentPin() : promptNewPin();
  }

  return { promptNewPin, promptCurrentPin, ensureUnlocked };
}
