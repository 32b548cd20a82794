import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LabelAssignments } from '../../db/noteLabels';
import { useLabelList } from '../../hooks/useLabelList';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { foldText } from '../../model/folding';
import { buildNameKey } from '../../model/labels';
import { isBlank } from '../../model/note';
import { layout } from '../../theme/layout';
import { Checkbox } from '../Checkbox';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface LabelSheetProps {
  /** "mixed" means that only some of the selected notes have the label. */
  getInitialState: (labelId: string) => boolean | 'mixed';
  canCreate?: boolean;
  onToggle: (labelId: string, isAssigned: boolean) => void;
}

export function LabelSheet({
  getInitialState,
  canCreate = true,
  onToggle,
}: LabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const labels = useLabelList();
  const [query, setQuery] = useState('');
  const [assignments, setAssignments] = useState<LabelAssignments>({});

  const exactMatch = labels.find((label) => buildNameKey(label.name) === buildNameKey(query));
  const matches = labels.filter(
    (label) => label === exactMatch || foldText(label.name).includes(foldText(query.trim())),
  );

  function setAssigned(labelId: string, isAssigned: boolean): void {
    setAssignments((current) => ({ ...current, [labelId]: isAssigned }));
    onToggle(labelId, isAssigned);
  }

  const { submit, errorMessage } = useSubmission(async () => {
    const label = exactMatch ?? (await services.labels.addLabel(query));
    setAssigned(label.id, true);
    setQuery('');
  });

  return (
    <Sheet title={t('tools.labels')} closeLabel={t('common.done')}>
      <View style={layout.paddedColumn}>
        <TextField
          label={t(canCreate ? 'labels.findOrCreate' : 'labels.find')}
          value={query}
          errorMessage={errorMessage}
          onChangeText={setQuery}
          onSubmitEditing={() => (canCreate || exactMatch) && submit()}
        />
      </View>
      {canCreate && !exactMatch && !isBlank(query) && (
        <ListRow
          icon="plus"
          tone="accentText"
          label={t('labels.createNamed', { name: query.trim() })}
          onPress={submit}
        />
      )}
      {matches.map(({ id, name }) => {
        const checked = assignments[id] ?? getInitialState(id);
        return (
          <ListRow
            key={id}
            role="checkbox"
            aria-checked={checked}
            icon="label"
            label={name}
            trailing={<Checkbox checked={checked} />}
            onPress={() => setAssigned(id, checked !== true)}
          />
        );
      })}
    </Sheet>
  );
}
