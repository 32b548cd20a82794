import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useOverlay } from '../../../hooks/useOverlay';
import { usePalette } from '../../../hooks/usePalette';
import { applySuggestion, type Suggestion } from '../../../model/suggestion';
import { layout } from '../../../theme/layout';
import type { SessionProps } from '../editorContext';

export function SuggestionReview({
  session,
  suggestion,
}: SessionProps & { suggestion: Suggestion }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { close } = useOverlay();

  function acceptSuggestion(mode: 'replace' | 'insertBelow'): void {
    session.editDraft(applySuggestion(session.draft, suggestion, mode, session.createId));
    close();
  }

  return (
    <View style={layout.paddedColumn}>
      <View style={[layout.callout, { backgroundColor: palette.tint }]}>
        <AppText testID="suggestion" variant="body" selectable>
          {suggestion.text}
        </AppText>
      </View>
      <Button label={t('common.replace')} onPress={() => acceptSuggestion('replace')} />
      <Button
        variant="outlined"
        label={t('assistant.insertBelow')}
        onPress={() => acceptSuggestion('insertBelow')}
      />
      <Button variant="plain" label={t('assistant.discard')} onPress={close} />
    </View>
  );
}
