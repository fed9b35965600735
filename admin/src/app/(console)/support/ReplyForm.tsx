import { formatNumber } from '@mohir-usta/common/amounts';
import { getErrorText } from '@mohir-usta/common/apiErrors';
import { isTransientSendFailure } from '@mohir-usta/common/chat';
import { MAX_CHAT_MESSAGE_LENGTH, MAX_PHOTO_BYTES } from '@mohir-usta/common/limits';
import { clsx } from 'clsx';
import { ImagePlus, SendHorizontal, X } from 'lucide-react';
import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadChatImage } from '@/api/chat';
import type { SendMessage } from '@/api/chatSocket';
import { Button } from '@/components/Button';
import { FileButton, IMAGE_MEDIA_TYPES } from '@/components/FileButton';
import { CONTROL_CLASSES } from '@/components/form/Field';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Thumbnail } from '@/components/Thumbnail';

export interface ReplyDraft {
  text: string;
  imageUrl: string | undefined;
  /** The id of an attempt that may have been stored; the next attempt reuses it. */
  clientId: string | undefined;
}

export const EMPTY_DRAFT: ReplyDraft = { text: '', imageUrl: undefined, clientId: undefined };

interface ReplyFormProps {
  threadId: string;
  draft: ReplyDraft;
  onDraftChange(changes: Partial<ReplyDraft>): void;
  sendMessage: SendMessage;
}

export function ReplyForm({
  threadId,
  draft,
  onDraftChange,
  sendMessage,
}: ReplyFormProps): ReactNode {
  const { t } = useTranslation();
  const { text, imageUrl } = draft;
  const upload = useUploadChatImage(threadId);
  const [isSending, setIsSending] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);
  const canSend = (text.trim() !== '' || imageUrl !== undefined) && !upload.isPending && !isSending;

  function uploadImage(file: File): void {
    if (file.size > MAX_PHOTO_BYTES) return setErrorText(t('errors.payload_too_large'));
    setErrorText(null);
    upload.mutateAsync(file).then(
      ({ url }) => onDraftChange({ imageUrl: url }),
      (error: unknown) => setErrorText(getErrorText(error)),
    );
  }

  async function sendReply(): Promise<void> {
    if (text.trim().length > MAX_CHAT_MESSAGE_LENGTH) {
      const maxLength = formatNumber(MAX_CHAT_MESSAGE_LENGTH);
      return setErrorText(t('support.reply.tooLong', { maxLength }));
    }
    const clientId = draft.clientId ?? crypto.randomUUID();
    onDraftChange({ clientId });
    setIsSending(true);
    const failureCode = await sendMessage({ clientId, threadId, text, imageUrl });
    setIsSending(false);
    setErrorText(failureCode && t(`errors.${failureCode}`));
    if (!failureCode) onDraftChange(EMPTY_DRAFT);
    else if (!isTransientSendFailure(failureCode)) onDraftChange({ clientId: undefined });
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    if (canSend) void sendReply();
  }

  return (
    <div className="flex flex-col gap-2 border-t p-3">
      {errorText && <Notice tone="danger">{errorText}</Notice>}
      {imageUrl && (
        <div className="flex items-start gap-1">
          <Thumbnail fileUrl={imageUrl} className="size-16" />
          <IconButton
            icon={X}
            label={t('general.image.remove')}
            disabled={isSending}
            onClick={() => onDraftChange({ imageUrl: undefined })}
          />
        </div>
      )}
      <textarea
        autoFocus
        aria-label={t('support.reply.label')}
        placeholder={t('support.reply.placeholder')}
        value={text}
        readOnly={isSending}
        onChange={(event) => onDraftChange({ text: event.target.value })}
        onKeyDown={handleKeyDown}
        className={clsx(
          CONTROL_CLASSES,
          'field-sizing-content max-h-48 min-h-17 w-full resize-none py-2.5',
        )}
      />
      <div className="flex items-center gap-3">
        <FileButton
          variant="outline"
          icon={ImagePlus}
          aria-label={t('support.reply.attachImage')}
          title={t('support.reply.attachImage')}
          accept={IMAGE_MEDIA_TYPES}
          disabled={isSending}
          isBusy={upload.isPending}
          onFile={uploadImage}
        />
        <p className="flex-1 text-xs text-text-secondary">{t('support.reply.hint')}</p>
        <Button
          variant="accent"
          icon={SendHorizontal}
          disabled={!canSend}
          isBusy={isSending}
          onClick={sendReply}
        >
          {t('support.reply.send')}
        </Button>
      </div>
    </div>
  );
}
