import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the header's button, Android's back or iOS's swipe closes an edited form. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setPreventedAction(data.action);
  });

  return (
    preventedAction && (
      <ConfirmSheet
        isDestructive
        title={t('general.unsavedChanges.title')}
        text={t('general.unsavedChanges.text')}
        confirmLabel={t('general.unsavedChanges.confirm')}
        onConfirm={() => navigation.dispatch(preventedAction)}
        onClose={() => setPreventedAction(null)}
      />
    )
  );
}
