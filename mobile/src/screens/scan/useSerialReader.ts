import { useEffect, useRef, useState } from 'react';
import { useDependencies } from '../../services/dependencies';
import type { Barcode } from '../../services/scanner/Scanner';
import { parseBarcode } from './parseBarcode';

const REQUIRED_READ_COUNT = 3;
/** Equal reads count within this many recent ones, so a misread between them costs nothing. */
const READ_WINDOW_SIZE = 5;
const HINT_DURATION_MS = 3_000;

type ScanHint = 'default' | 'productCode' | 'unreadable';

/** Turns camera frames into one call of `onSerial` per mount. */
export function useSerialReader(onSerial: (serial: string) => void): {
  hint: ScanHint;
  readBarcode(barcode: Barcode): void;
} {
  const { haptics } = useDependencies();
  const [hint, setHint] = useState<ScanHint>('default');
  const recentSerials = useRef<string[]>([]);
  const hasAccepted = useRef(false);

  useEffect(() => {
    if (hint === 'default') return;
    const timer = setTimeout(() => setHint('default'), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hint]);

  function readBarcode(barcode: Barcode): void {
    if (hasAccepted.current) return;
    const content = parseBarcode(barcode);
    if (content.kind !== 'serial') {
      setHint(content.kind);
      return;
    }
    recentSerials.current = [...recentSerials.current, content.serial].slice(-READ_WINDOW_SIZE);
    if (
      recentSerials.current.filter((serial) => serial === content.serial).length <
      REQUIRED_READ_COUNT
    )
      return;

    hasAccepted.current = true;
    haptics.signalSuccess();
    onSerial(content.serial);
  }

  return { hint, readBarcode };
}
