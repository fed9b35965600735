import { MAX_GIFT_STOCK, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@mohir-usta/common/limits';
import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Gift, GiftInput } from '@/api/generated/types.gen';
import { useSaveGift } from '@/api/gifts';
import { Button } from '@/components/Button';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { Checkbox } from '@/components/form/Checkbox';
import { ImageField } from '@/components/form/ImageField';
import { IntegerField } from '@/components/form/IntegerField';
import { TextAreaField } from '@/components/form/TextAreaField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';

interface GiftDialogProps {
  /** The latest record: its stock can change while the dialog is open. */
  gift?: Gift;
  onClose(): void;
}

export function GiftDialog({ gift, onClose }: GiftDialogProps): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: saveGift } = useSaveGift(gift?.id);
  const form = useForm<GiftInput>({
    defaultValues: gift ?? { name: '', description: '', active: true },
  });
  const [expectedStock, setExpectedStock] = useState(gift?.stock ?? 0);
  // Saving during an image upload would store the gift with its previous image.
  const isRequestPending = useIsMutating() > 0;

  function resetStock(stock: number): void {
    form.setValue('stock', stock);
    form.clearErrors();
    setExpectedStock(stock);
  }

  return (
    <FormDialog
      form={form}
      title={t(gift ? 'gifts.editTitle' : 'gifts.add')}
      text={gift && t('gifts.editText')}
      successText={t('gifts.saved')}
      isSubmitDisabled={isRequestPending}
      onSubmit={(values) => saveGift({ ...values, expectedStock })}
      onClose={onClose}
    >
      <TextField name="name" label={t('gifts.name')} maxLength={MAX_NAME_LENGTH} />
      <ImageField name="imageUrl" label={t('gifts.image')} />
      <div className="grid grid-cols-2 gap-4">
        <IntegerField name="costUzs" label={t('gifts.cost')} min={1} />
        <IntegerField
          key={expectedStock}
          name="stock"
          label={t('gifts.stock')}
          max={MAX_GIFT_STOCK}
        />
      </div>
      {gift && gift.stock !== expectedStock && !form.formState.isSubmitting && (
        <Notice tone="pending">
          <p className="mb-2">{t('gifts.stockChanged.text', { count: gift.stock })}</p>
          <Button size="small" variant="outline" onClick={() => resetStock(gift.stock)}>
            {t('gifts.stockChanged.action')}
          </Button>
        </Notice>
      )}
      <TextAreaField
        isOptional
        name="description"
        label={t('gifts.description')}
        hint={t('gifts.descriptionHint')}
        maxLength={MAX_NOTE_LENGTH}
      />
      <Checkbox {...form.register('active')}>{t('gifts.isActive')}</Checkbox>
    </FormDialog>
  );
}
