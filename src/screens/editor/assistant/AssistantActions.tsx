import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { FormError } from '../../../components/FormError';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import { useServices } from '../../../hooks/useServices';
import { useSubmission } from '../../../hooks/useSubmission';
import type { SuggestionRequest } from '../../../model/assistant';
import { formatContent } from '../../../model/listText';
import type { Suggestion } from '../../../model/suggestion';
import { requestSuggestion } from '../../../services/cloud/assistant';
import { layout } from '../../../theme/layout';
import type { SessionProps } from '../editorContext';

const PRESETS = [
  { action: 'improve', icon: 'assistant' },
  { action: 'shorten', icon: 'shorten' },
  { action: 'fixGrammar', icon: 'grammar' },
  { action: 'checklist', icon: 'checklist' },
] as const;

interface AssistantActionsProps extends SessionProps {
  onSuggestion: (suggestion: Suggestion) => void;
}

export function AssistantActions({ session, onSuggestion }: AssistantActionsProps): ReactNode {
  const { t } = useTranslation();
  const { connection } = useServices();
  const [prompt, setPrompt] = useState('');

  const { submit, isBusy, errorMessage } = useSubmission(
    async (action: SuggestionRequest['action']) => {
      const text = formatContent(session.draft.content);
      onSuggestion(
        await requestSuggestion(connection, {
          action,
          text,
          prompt: action === 'custom' ? prompt : '',
        }),
      );
    },
  );

  return (
    <>
      {PRESETS.map(({ action, icon }) => (
        <ListRow
          key={action}
          icon={icon}
          label={t(`assistant.${action}`)}
          disabled={isBusy}
          onPress={() => submit(action)}
        />
      ))}
      <View style={layout.paddedColumn}>
        <TextField
          label={t('assistant.prompt')}
          placeholder={t('assistant.promptExample')}
          value={prompt}
          onChangeText={setPrompt}
          onSubmitEditing={() => submit('custom')}
        />
        <FormError message={errorMessage} />
        <Button
          label={t(isBusy ? 'assistant.working' : 'assistant.ask')}
          isBusy={isBusy}
          onPress={() => submit('custom')}
        />
      </View>
    </>
  );
}
