import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { AppMark } from '../AppMark';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { PIN_INPUT } from '../forms/inputTypes';
import { TextField } from '../TextField';

interface PinFormProps {
  title: string;
  hint?: string;
  autoFocus?: boolean;
  onSubmit: (pin: string) => Promise<void>;
  children?: ReactNode;
}

export function PinForm({
  title,
  hint,
  autoFocus = true,
  onSubmit,
  children,
}: PinFormProps): ReactNode {
  const { t } = useTranslation();
  const seconds = useStore(useServices().lock.attempts.store, (state) => state.waitSeconds);
  const [pin, setPin] = useState('');
  const { submit, isBusy, errorMessage } = useSubmission(onSubmit);

  function submitPin(): void {
    if (pin === '') return;
    submit(pin);
    setPin('');
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <View style={styles.header}>
        <AppMark size={64} />
        <AppText role="heading" variant="headline" style={layout.centerText}>
          {title}
        </AppText>
        {hint && (
          <AppText variant="detail" tone="quiet" style={layout.centerText}>
            {hint}
          </AppText>
        )}
      </View>
      <TextField
        {...PIN_INPUT}
        autoFocus={autoFocus}
        label={t('lock.pin')}
        value={pin}
        errorMessage={seconds > 0 ? t('errors.pinWait', { seconds }) : errorMessage}
        onChangeText={setPin}
        onSubmitEditing={submitPin}
      />
      <Button
        label={t('tools.unlock')}
        isBusy={isBusy}
        disabled={seconds > 0 || pin === ''}
        onPress={submitPin}
      />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    gap: space.md,
    padding: space.xxl,
  },
  header: { alignItems: 'center', gap: space.md, marginBottom: space.sm },
});
