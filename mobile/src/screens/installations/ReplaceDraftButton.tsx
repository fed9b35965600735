import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { IconName } from '../../components/Icon';
import { useScanDraft } from '../../store/submissions/submissionHooks';

interface ReplaceDraftButtonProps {
  icon: IconName;
  label: string;
  onReplace(): void;
}

/** A button whose action overwrites the Scan draft. It asks first if that would delete photos. */
export function ReplaceDraftButton({ icon, label, onReplace }: ReplaceDraftButtonProps): ReactNode {
  const { t } = useTranslation();
  const hasDraftPhotos = useScanDraft().photoNames.length > 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        icon={icon}
        label={label}
        onPress={() => (hasDraftPhotos ? setIsSheetOpen(true) : onReplace())}
      />
      {isSheetOpen && (
        <ConfirmSheet
          isDestructive
          title={t('installations.edit.title')}
          text={t('installations.edit.text')}
          confirmLabel={t('installations.edit.confirm')}
          onClose={() => setIsSheetOpen(false)}
          onConfirm={() => {
            setIsSheetOpen(false);
            onReplace();
          }}
        />
      )}
    </>
  );
}
