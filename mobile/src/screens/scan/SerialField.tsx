import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../constants/layout';
import { fontFamilies } from '../../constants/typography';
import { useAppNavigation } from '../../navigation/routes';
import { useAccount } from '../../store/accountContext';
import { isValidSerial, normalizeSerial } from './serial';
import type { ScanFormValues } from './useScanForm';

export function SerialField({ control }: { control: Control<ScanFormValues> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { submissionStore } = useAccount();

  function validateSerial(text: string): string | true {
    const serial = normalizeSerial(text);
    if (!isValidSerial(serial)) return t('scan.form.serialInvalid');
    return submissionStore.getState().queuedItems.some((item) => item.serial === serial)
      ? t('scan.form.serialQueued')
      : true;
  }

  return (
    <TextField
      control={control}
      name="serial"
      rules={{ validate: validateSerial }}
      label={t('scan.form.serial')}
      autoFocus={submissionStore.getState().draft.serial === ''}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      style={styles.input}
      trailing={
        <View style={styles.rescanButton}>
          <IconButton
            variant="accentText"
            icon="qr-code-scanner"
            label={t('scan.form.rescan')}
            onPress={() => navigation.navigate('Rescan')}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.semiBold, letterSpacing: 0.6 },
  rescanButton: { marginRight: -spacing.md },
});
