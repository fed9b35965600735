import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { NewsInput } from '@/api/generated/types.gen';
import { useNewsItem } from '@/api/news';
import { Dialog } from '@/components/dialogs/Dialog';
import { DiscardDialog } from '@/components/dialogs/DiscardDialog';
import { QueryContent } from '@/components/QueryContent';
import { NewsForm } from './NewsForm';

const CONTENT_FIELDS = ['title', 'bodyMd', 'imageUrl'] as const;

function useUnloadConfirmation(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const requestConfirmation = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [isEnabled]);
}

/** Creates a news item, or edits the one with `itemId`. Asks before it discards changes. */
export function NewsEditorDialog({
  itemId,
  onClose,
}: {
  itemId?: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const itemQuery = useNewsItem(itemId);
  const { title = '', bodyMd = '', imageUrl = null } = itemQuery.data ?? {};
  const savedValues = { title, bodyMd, imageUrl, draft: false };
  const form = useForm<NewsInput>({ values: savedValues, resetOptions: { keepDirtyValues: true } });
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  useUnloadConfirmation(Object.keys(form.formState.dirtyFields).length > 0);

  function requestClose(): void {
    // formState lags a render behind the input, so it could miss the last keystroke or paste.
    if (CONTENT_FIELDS.every((name) => form.getValues(name) === savedValues[name])) onClose();
    else setIsDiscardDialogOpen(true);
  }

  const newsForm = (
    <NewsForm form={form} item={itemQuery.data} onCancel={requestClose} onSaved={onClose} />
  );

  return (
    <Dialog
      width="wide"
      title={t(itemId ? 'news.editor.editTitle' : 'news.add')}
      onClose={requestClose}
    >
      {itemId ? <QueryContent query={itemQuery}>{() => newsForm}</QueryContent> : newsForm}
      {isDiscardDialogOpen && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsDiscardDialogOpen(false)} />
      )}
    </Dialog>
  );
}
