import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyHint } from '../KeyHint';

const SHORTCUTS = [
  { name: 'queue', keys: ['↑', '↓'] },
  { name: 'photos', keys: ['←', '→'] },
  { name: 'zoom', keys: ['Z'] },
  { name: 'rotate', keys: ['B'] },
] as const;

export function ShortcutLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <ul className="-mt-1 -mb-3 flex justify-center gap-6 text-xs text-text-secondary">
      {SHORTCUTS.map(({ name, keys }) => (
        <li key={name} className="flex items-center gap-1.5">
          {keys.map((key) => (
            <KeyHint key={key}>{key}</KeyHint>
          ))}
          {t(`installations.shortcuts.${name}`)}
        </li>
      ))}
    </ul>
  );
}
