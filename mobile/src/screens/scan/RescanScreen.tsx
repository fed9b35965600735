import type { ReactNode } from 'react';
import type { AppScreenProps } from '../../navigation/routes';
import { SerialScanner } from './SerialScanner';

/** Replaces only the serial of the open Scan form. */
export function RescanScreen({ navigation }: AppScreenProps<'Rescan'>): ReactNode {
  return (
    <SerialScanner
      onSerial={(rescannedSerial) => navigation.popTo('ScanForm', { rescannedSerial })}
      onManualEntry={navigation.goBack}
    />
  );
}
