import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStorageErrorHandler } from '../../hooks/useStorageErrorHandler';
import { useDependencies } from '../../services/dependencies';
import { useAccount } from '../../store/accountContext';
import { EMPTY_CHAT_DRAFT, type ChatDraft } from '../../store/chat/outboxStore';

interface ChatDraftState {
  draft: ChatDraft;
  updateDraft(changes: Partial<ChatDraft>): void;
  enqueueDraft(): Promise<void>;
}

/** The message being written. It survives leaving the screen and restarting the app. */
export function useChatDraft(serial: string | undefined): ChatDraftState {
  const { t } = useTranslation();
  const { crashReporter } = useDependencies();
  const { outboxStore, chatOutbox } = useAccount();
  const handleStorageError = useStorageErrorHandler();
  // The input needs a synchronous state; the store publishes a change only after writing it.
  const [draft, setDraft] = useState(() => {
    const storedDraft = outboxStore.getState().draft;
    if (!serial || storedDraft.text.includes(serial)) return storedDraft;
    return { ...storedDraft, text: t('chat.composer.serialPrefix', { serial }) + storedDraft.text };
  });

  return {
    draft,
    updateDraft(changes) {
      const changedDraft = { ...draft, ...changes };
      setDraft(changedDraft);
      outboxStore
        .saveState((state) => ({ ...state, draft: changedDraft }))
        .catch(crashReporter.reportError);
    },
    async enqueueDraft() {
      // Clearing before the write makes a second tap on Send do nothing.
      setDraft(EMPTY_CHAT_DRAFT);
      try {
        await chatOutbox.enqueueMessage(draft);
      } catch (error) {
        setDraft(draft);
        handleStorageError(error);
      }
    },
  };
}
