import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewsItem } from '@/api/news';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/dialogs/Dialog';
import { QueryContent } from '@/components/QueryContent';
import { NewsForm, type NewsFormProps } from './NewsForm';

function StoredNewsForm({ itemId, ...formProps }: NewsFormProps & { itemId: string }): ReactNode {
  const itemQuery = useNewsItem(itemId);
  return (
    <QueryContent query={itemQuery}>
      {(item) => <NewsForm item={item} {...formProps} />}
    </QueryContent>
  );
}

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
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  useUnloadConfirmation(isDirty);

  const requestClose = (): void => (isDirty ? setIsConfirming(true) : onClose());
  const formProps = { onDirtyChange: setIsDirty, onCancel: requestClose, onSaved: onClose };

  return (
    <Dialog
      width="wide"
      title={t(itemId ? 'news.editor.editTitle' : 'news.add')}
      onClose={requestClose}
    >
      {itemId ? <StoredNewsForm itemId={itemId} {...formProps} /> : <NewsForm {...formProps} />}
      {isConfirming && (
        <Dialog
          title={t('news.discard.title')}
          text={t('news.discard.text')}
          onClose={() => setIsConfirming(false)}
        >
          <div className="flex justify-end gap-3">
            <Button variant="outline" onClick={() => setIsConfirming(false)}>
              {t('news.discard.keep')}
            </Button>
            <Button variant="danger" onClick={onClose}>
              {t('news.discard.confirm')}
            </Button>
          </div>
        </Dialog>
      )}
    </Dialog>
  );
}
