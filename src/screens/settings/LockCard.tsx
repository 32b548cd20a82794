import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SettingsCard } from './SettingsCard';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { confirmAction } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { usePinPrompts } from '../../components/lock/usePinPrompts';
import { SwitchRow } from '../../components/SwitchRow';
import { useDeviceQuery } from '../../hooks/useDeviceQuery';
import { useServices } from '../../hooks/useServices';
import { LOCK_TIMEOUTS_SEC } from '../../model/settings';
import { cacheKeys } from '../../store/queryClient';
import { postToast } from '../../store/toasts';
import { layout } from '../../theme/layout';

export function LockCard(): ReactNode {
  const { t } = useTranslation();
  const { changeSettings, device, lock, settings } = useServices();
  const { pin, lockEnabled, lockTimeoutSec, biometricsEnabled } = useStore(settings);
  const { promptNewPin, promptCurrentPin, ensureUnlocked } = usePinPrompts();
  const { data: biometricMethod } = useDeviceQuery(cacheKeys.biometrics, () =>
    device.biometrics.getMethod(),
  );

  async function runUnlocked(action: () => Promise<void>): Promise<void> {
    if (await ensureUnlocked()) await action();
  }

  async function changePin(): Promise<void> {
    if ((await promptCurrentPin()) && (await promptNewPin())) postToast(t('lock.pinChanged'));
  }

  async function removePin(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('lock.removeTitle'),
      message: t('lock.removeMessage'),
      confirmLabel: t('lock.removePin'),
      isDestructive: true,
    });
    if (isConfirmed && (await promptCurrentPin())) await lock.removePin();
  }

  return (
    <SettingsCard title={t('lock.title')} help={t('lock.help')}>
      <SwitchRow
        icon="lock"
        label={t('lock.appLock')}
        value={lockEnabled}
        onChange={(value) => runUnlocked(() => changeSettings({ lockEnabled: value }))}
      />
      {pin && (
        <>
          {biometricMethod && (
            <SwitchRow
              icon={biometricMethod}
              label={t(`lock.${biometricMethod}`)}
              value={biometricsEnabled}
              onChange={(value) => runUnlocked(() => lock.setBiometricsEnabled(value))}
            />
          )}
          <View style={layout.paddedColumn}>
            <ChoiceGroup
              label={t('lock.timeout')}
              options={LOCK_TIMEOUTS_SEC}
              value={lockTimeoutSec}
              getLabel={(seconds) =>
                seconds === 0 ? t('lock.immediately') : t('lock.minutes', { minutes: seconds / 60 })
              }
              onChange={(seconds) => runUnlocked(() => changeSettings({ lockTimeoutSec: seconds }))}
            />
          </View>
          <ListRow icon="key" label={t('lock.changePin')} onPress={changePin} />
          <ListRow icon="unlocked" tone="danger" label={t('lock.removePin')} onPress={removePin} />
        </>
      )}
    </SettingsCard>
  );
}
