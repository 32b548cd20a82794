import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useColorNames } from '../../hooks/useColorNames';
import { useServices, useSetting } from '../../hooks/useServices';
import { AppError } from '../../model/errors';
import { buildNameKey, parseName } from '../../model/labels';
import { COLOR_KEYS, isBlank } from '../../model/note';
import { openOverlay } from '../../store/overlays';
import { size } from '../../theme/tokens';
import { ColorDot } from '../ColorDot';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { NameDialog } from '../NameDialog';
import { Sheet } from '../Sheet';

const NAMEABLE_COLOR_IDS = [...COLOR_KEYS.keys()].slice(1);

export function ColorNamesSheet(): ReactNode {
  const { t } = useTranslation();
  const { changeSettings } = useServices();
  const customNames = useSetting('colorNames');
  const { getBuiltInName, getColorName } = useColorNames();

  async function saveColorName(colorId: number, input: string): Promise<void> {
    const name = isBlank(input) ? '' : parseName(input);
    const isTaken = NAMEABLE_COLOR_IDS.some(
      (otherId) =>
        otherId !== colorId && buildNameKey(getColorName(otherId)) === buildNameKey(name),
    );
    if (isTaken) throw new AppError('nameTaken', { name });
    await changeSettings({ colorNames: { ...customNames, [colorId]: name } });
  }

  const openNameDialog = (colorId: number): void =>
    openOverlay(
      <NameDialog
        title={getBuiltInName(colorId)}
        message={t('colorNames.help')}
        initialName={customNames[colorId]}
        onSave={(name) => saveColorName(colorId, name)}
      />,
    );

  return (
    <Sheet title={t('colorNames.title')}>
      {NAMEABLE_COLOR_IDS.map((colorId) => (
        <ListRow
          key={colorId}
          leading={<ColorDot colorId={colorId} diameter={size.icon} />}
          label={getColorName(colorId)}
          detail={customNames[colorId] ? getBuiltInName(colorId) : undefined}
          trailing={<Icon name="edit" size={size.smallIcon} />}
          onPress={() => openNameDialog(colorId)}
        />
      ))}
    </Sheet>
  );
}
