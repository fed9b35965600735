import { MAX_NAME_LENGTH } from '@mohir-usta/common/limits';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AdminNewsItem, NewsInput } from '@/api/generated/types.gen';
import { useSaveNewsItem } from '@/api/news';
import { Button } from '@/components/Button';
import { Form } from '@/components/form/Form';
import { ImageField } from '@/components/form/ImageField';
import { TextField } from '@/components/form/TextField';
import { useToast } from '@/hooks/useToast';
import { NewsBodyField } from './NewsBodyField';
import { NewsPreview } from './NewsPreview';

interface NewsFormProps {
  form: UseFormReturn<NewsInput>;
  /** Omitted for a new item. */
  item?: AdminNewsItem;
  onCancel(): void;
  onSaved(): void;
}

export function NewsForm({ form, item, onCancel, onSaved }: NewsFormProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { mutateAsync: saveNewsItem } = useSaveNewsItem(item?.id);
  const { isSubmitting } = useFormState({ control: form.control });
  const isDraft = useWatch({ control: form.control, name: 'draft' });
  // Saving during an image upload would store the item without that image.
  const isRequestPending = useIsMutating() > 0;

  async function submitValues(values: NewsInput): Promise<void> {
    await saveNewsItem(values);
    showSuccess(t(item || values.draft ? 'news.editor.saved' : 'news.publish.done'));
    onSaved();
  }

  const actions = (
    <>
      <Button variant="outline" disabled={isSubmitting} onClick={onCancel}>
        {t('general.cancel')}
      </Button>
      {!item && (
        <Button
          type="submit"
          variant="outline"
          disabled={isRequestPending}
          isBusy={isSubmitting && isDraft}
          onClick={() => form.setValue('draft', true)}
        >
          {t('news.editor.saveDraft')}
        </Button>
      )}
      <Button
        type="submit"
        disabled={isRequestPending}
        isBusy={isSubmitting && !isDraft}
        onClick={() => form.setValue('draft', false)}
      >
        {t(item ? 'general.save' : 'news.publish.action')}
      </Button>
    </>
  );

  return (
    <Form form={form} onSubmit={submitValues} actions={actions}>
      <div className="grid grid-cols-[minmax(0,1fr)_22.5rem] gap-6">
        <div className="flex flex-col gap-4">
          <TextField name="title" label={t('news.editor.title')} maxLength={MAX_NAME_LENGTH} />
          <ImageField
            isOptional
            name="imageUrl"
            label={t('news.editor.image')}
            hint={t('news.editor.imageHint')}
          />
          <NewsBodyField />
        </div>
        <NewsPreview publishedAt={item?.publishedAt} />
      </div>
    </Form>
  );
}
