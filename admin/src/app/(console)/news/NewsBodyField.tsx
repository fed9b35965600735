import { formatNumber } from '@mohir-usta/common/amounts';
import { MAX_NEWS_BODY_LENGTH } from '@mohir-usta/common/limits';
import { clsx } from 'clsx';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { NewsInput } from '@/api/generated/types.gen';
import { CONTROL_CLASSES, Field } from '@/components/form/Field';
import { useTextRegistration } from '@/components/form/useTextRegistration';
import type { TextEdit } from './markdownFormats';
import { MarkdownToolbar } from './MarkdownToolbar';

export function NewsBodyField(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<NewsInput>();
  const bodyMd = useWatch({ control, name: 'bodyMd' });
  const lengths = {
    length: formatNumber(bodyMd.length),
    maxLength: formatNumber(MAX_NEWS_BODY_LENGTH),
  };
  // The maxLength attribute would cut off a pasted text without a message.
  const { ref: registerElement, ...registration } = useTextRegistration('bodyMd', {
    validate: (text) =>
      text.length <= MAX_NEWS_BODY_LENGTH || t('news.editor.bodyTooLong', lengths),
  });
  const textAreaRef = useRef<HTMLTextAreaElement>(null);
  useImperativeHandle(registerElement, () => textAreaRef.current);

  function applyEdit(edit: TextEdit): void {
    const textArea = textAreaRef.current;
    if (!textArea) return;
    edit(textArea);
    setValue('bodyMd', textArea.value, { shouldDirty: true, shouldValidate: true });
    textArea.focus();
  }

  return (
    <Field name="bodyMd" label={t('news.editor.body')} hint={t('news.editor.bodyHint', lengths)}>
      {(attributes) => (
        <div className="flex flex-col">
          <MarkdownToolbar onEdit={applyEdit} />
          <textarea
            ref={textAreaRef}
            className={clsx(
              CONTROL_CLASSES,
              'h-[calc(100vh-36rem)] min-h-44 rounded-t-none py-2.5',
            )}
            {...attributes}
            {...registration}
          />
        </div>
      )}
    </Field>
  );
}
