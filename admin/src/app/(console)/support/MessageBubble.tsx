import { formatTime } from '@mohir-usta/common/dates';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChatMessage } from '@/api/generated/types.gen';
import { Dialog } from '@/components/dialogs/Dialog';
import { Thumbnail } from '@/components/Thumbnail';

function MessageImage({ imageUrl }: { imageUrl: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        type="button"
        aria-label={t('support.openImage')}
        className="my-1.5 block"
        onClick={() => setIsOpen(true)}
      >
        <Thumbnail fileUrl={imageUrl} className="size-44" />
      </button>
      {isOpen && (
        <Dialog width="wide" title={t('support.image')} onClose={() => setIsOpen(false)}>
          <img
            src={imageUrl}
            alt={t('support.image')}
            className="mx-auto max-h-[75vh] rounded-xl"
          />
        </Dialog>
      )}
    </>
  );
}

export function MessageBubble({ message }: { message: ChatMessage }): ReactNode {
  const { authorRole, authorName, text, imageUrl, createdAt } = message;
  const isReply = authorRole === 'admin';
  return (
    <div
      className={clsx(
        'max-w-[80%] rounded-2xl px-3.5 py-2',
        isReply
          ? 'self-end rounded-br-sm bg-primary text-on-primary'
          : 'self-start rounded-bl-sm border bg-card',
      )}
    >
      {imageUrl && <MessageImage imageUrl={imageUrl} />}
      <p className="wrap-anywhere whitespace-pre-wrap">{text}</p>
      <p
        className={clsx(
          'mt-0.5 text-right text-xs',
          isReply ? 'text-on-primary-muted' : 'text-text-secondary',
        )}
      >
        {isReply && `${authorName} · `}
        <time dateTime={createdAt}>{formatTime(createdAt)}</time>
      </p>
    </div>
  );
}
