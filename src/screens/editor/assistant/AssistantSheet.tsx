import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssistantActions } from './AssistantActions';
import { SuggestionReview } from './SuggestionReview';
import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/Sheet';
import { SignInRows } from '../../../components/SignInRows';
import { useAccount } from '../../../hooks/useAccount';
import type { Suggestion } from '../../../model/suggestion';
import { layout } from '../../../theme/layout';
import type { SessionProps } from '../editorContext';

export function AssistantSheet({ session }: SessionProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [suggestion, setSuggestion] = useState<Suggestion | null>(null);

  if (account === undefined) return null;
  return (
    <Sheet title={t('tools.assistant')}>
      {suggestion ? (
        <SuggestionReview session={session} suggestion={suggestion} />
      ) : (
        <>
          <AppText variant="help" tone="quiet" style={layout.gutterMargin}>
            {t(account ? 'assistant.privacy' : 'assistant.signInHelp')}
          </AppText>
          {account ? (
            <AssistantActions session={session} onSuggestion={setSuggestion} />
          ) : (
            <SignInRows />
          )}
        </>
      )}
    </Sheet>
  );
}
