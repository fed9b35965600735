import { colors } from '@mohir-usta/common/colors';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { GUTTER, layout, radii, spacing } from '../../constants/layout';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsInsideTabs } from '../../hooks/useIsInsideTabs';
import { useDependencies } from '../../services/dependencies';
import { useSerialReader } from './useSerialReader';

/** Fits the longest hint on a narrow phone; the frame shrinks to provide it. */
const MIN_INSTRUCTIONS_HEIGHT = 160;

interface ViewfinderProps {
  isCameraOn: boolean;
  onSerial(serial: string): void;
  onManualEntry(): void;
  onCameraError(): void;
}

export function Viewfinder({
  isCameraOn,
  onSerial,
  onManualEntry,
  onCameraError,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { CameraPreview } = useDependencies().scanner;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const isTab = useIsInsideTabs();
  const { hint, readBarcode } = useSerialReader(onSerial);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: (isTab ? 0 : insets.bottom) + spacing.xl },
      ]}
    >
      <LightStatusBar />
      {isCameraOn && (
        <CameraPreview isTorchOn={isTorchOn} onBarcode={readBarcode} onError={onCameraError} />
      )}
      <View style={[layout.row, styles.header]}>
        {!isTab && (
          <IconButton
            variant="onPrimary"
            icon="arrow-back"
            label={t('general.back')}
            onPress={navigation.goBack}
          />
        )}
        <Text role="heading" variant="title" color="onPrimary" style={layout.fill}>
          {t('scan.title')}
        </Text>
        <IconButton
          variant={isTorchOn ? 'accent' : 'onPrimary'}
          icon="flashlight-on"
          label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <View style={styles.spaceAboveFrame} />
      <View style={styles.frame} />
      <View style={[styles.instructions, { minHeight: MIN_INSTRUCTIONS_HEIGHT * fontScale }]}>
        <Text variant="button" color="onPrimary" align="center">
          {t('scan.instruction')}
        </Text>
        {hint === 'default' ? (
          <Text color="border" align="center">
            {t('scan.hints.default')}
          </Text>
        ) : (
          <Notice tone="pending" text={t(`scan.hints.${hint}`)} />
        )}
      </View>
      <Button
        variant="onPrimary"
        icon="keyboard"
        label={t('scan.manualEntry')}
        onPress={onManualEntry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.viewfinder,
    overflow: 'hidden',
  },
  header: { zIndex: 1, paddingVertical: spacing.sm },
  spaceAboveFrame: { flex: 1, pointerEvents: 'none' },
  frame: {
    height: 170,
    minHeight: 96,
    flexShrink: 1,
    marginHorizontal: spacing.lg,
    borderRadius: radii.hero,
    borderWidth: 3,
    borderColor: colors.accent,
    // The outline dims the preview around the frame, which keeps the text legible on a white unit.
    outlineWidth: 600,
    outlineStyle: 'solid',
    outlineColor: colors.backdrop,
    pointerEvents: 'none',
  },
  instructions: { flex: 2.2, gap: spacing.sm, paddingTop: 20, pointerEvents: 'none' },
});
