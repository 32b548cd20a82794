import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { i18n } from '../i18n';
import { type Direction, getLanguageDirection } from '../model/languages';
import type { Services } from '../services/services';
import { postToast, runAction } from '../store/toasts';

/** Makes the layout follow the language, and returns the direction that is in force. */
export function useLayoutDirection({ device: { system }, editors, locale }: Services): Direction {
  const languageDirection = useStore(locale.store, (state) => getLanguageDirection(state.language));
  const [direction, setDirection] = useState(() => system.getLayoutDirection());

  useEffect(() => {
    runAction(async () => {
      await editors.flushSessions();
      await system.setLayoutDirection(languageDirection);
      setDirection(system.getLayoutDirection());
      if (system.getLayoutDirection() !== languageDirection)
        postToast(i18n.t('settings.restartHint'));
    });
  }, [editors, system, languageDirection]);

  return direction;
}
