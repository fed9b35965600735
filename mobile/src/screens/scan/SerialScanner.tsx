import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StateView } from '../../components/StateView';
import { usePermission } from '../../hooks/usePermission';
import { useDependencies } from '../../services/dependencies';
import { Viewfinder } from './Viewfinder';

interface SerialScannerProps {
  onSerial(serial: string): void;
  onManualEntry(): void;
}

/** The camera, or the reason why it is unavailable. Manual entry is offered in both cases. */
export function SerialScanner({ onSerial, onManualEntry }: SerialScannerProps): ReactNode {
  const { t } = useTranslation();
  const { scanner, linkOpener } = useDependencies();
  const permission = usePermission(scanner);
  const isFocused = useIsFocused();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isDenied = permission.state === 'denied' || permission.state === 'blocked';

  if (!isDenied && !hasCameraFailed) {
    return (
      // The key resets the torch and the collected reads when the screen loses or regains focus.
      <Viewfinder
        key={String(isFocused)}
        isCameraOn={isFocused && permission.state === 'granted'}
        onSerial={onSerial}
        onManualEntry={onManualEntry}
        onCameraError={() => setHasCameraFailed(true)}
      />
    );
  }

  const cause = isDenied ? 'cameraDenied' : 'cameraFailed';
  return (
    <Screen title={t('scan.title')}>
      <ScrollBody>
        <StateView
          subject="no-photography"
          title={t(`scan.${cause}.title`)}
          text={t(`scan.${cause}.text`)}
        >
          {permission.state === 'denied' && (
            <Button label={t('scan.cameraDenied.allow')} onPress={permission.requestPermission} />
          )}
          {permission.state === 'blocked' && (
            <Button
              icon="settings"
              label={t('general.openSettings')}
              onPress={linkOpener.openSettings}
            />
          )}
          {!isDenied && (
            <Button
              icon="refresh"
              label={t('general.retry')}
              onPress={() => setHasCameraFailed(false)}
            />
          )}
          <Button
            variant="outline"
            icon="keyboard"
            label={t('scan.manualEntry')}
            onPress={onManualEntry}
          />
        </StateView>
      </ScrollBody>
    </Screen>
  );
}
