import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../components/AppText';
import { ColorDot } from '../components/ColorDot';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { TextField } from '../components/TextField';
import { ToastHost } from '../components/ToastHost';
import { useServices } from '../hooks/useServices';
import { EMPTY_SEARCH_FILTER } from '../model/filters';
import { parseSearchTerms } from '../model/search';
import { getDisplayTitle } from '../model/summary';
import type { WidgetBinding } from '../model/widget';
import { cacheKeys } from '../store/queryClient';
import { layout } from '../theme/layout';
import { size } from '../theme/tokens';

interface WidgetSetupScreenProps {
  widgetId: string;
  onFinish: (result: 'ok' | 'cancel') => void;
}

export function WidgetSetupScreen({ widgetId, onFinish }: WidgetSetupScreenProps): ReactNode {
  const { t } = useTranslation();
  const { search, widgets } = useServices();
  const [query, setQuery] = useState('');
  const { data: page } = useQuery({
    queryKey: cacheKeys.widgetChoices(query),
    queryFn: () =>
      search.searchNotes({ terms: parseSearchTerms(query), filter: EMPTY_SEARCH_FILTER }),
    throwOnError: true,
  });

  async function chooseBinding(binding: WidgetBinding): Promise<void> {
    await widgets?.bindWidget(widgetId, binding);
    widgets?.redrawWidgets();
    onFinish('ok');
  }

  return (
    <Screen>
      <View style={layout.topBar}>
        <IconButton icon="close" label={t('common.cancel')} onPress={() => onFinish('cancel')} />
        <AppText role="heading" variant="screenTitle" style={layout.fill}>
          {t('widget.setupTitle')}
        </AppText>
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.readableWidth}>
        <ListRow
          icon="pin"
          tone="accentText"
          label={t('widget.pinned')}
          onPress={() => chooseBinding({ mode: 'pinned' })}
        />
        <View style={layout.paddedColumn}>
          <TextField label={t('widget.findNote')} value={query} onChangeText={setQuery} />
          {page?.results.length === 0 && <AppText tone="quiet">{t('search.emptyTitle')}</AppText>}
        </View>
        {page?.results.map(({ note }) => (
          <ListRow
            key={note.id}
            leading={<ColorDot colorId={note.colorId} diameter={size.icon} />}
            label={getDisplayTitle(note) || t('note.untitled')}
            onPress={() => chooseBinding({ mode: 'note', noteId: note.id })}
          />
        ))}
      </ScrollView>
      <ToastHost isAtTop={false} />
    </Screen>
  );
}
