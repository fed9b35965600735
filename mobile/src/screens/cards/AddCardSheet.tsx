import { formatCardNumber } from '@mohir-usta/common/cardNumber';
import { MAX_NAME_LENGTH } from '@mohir-usta/common/limits';
import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddCard } from '../../api/cards';
import type { CardInput, SavedCard } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { CARD_DIGIT_COUNT, detectCardBrand, extractDigits, passesLuhnCheck } from './cardNumber';

interface AddCardSheetProps {
  form: UseFormReturn<CardInput>;
  onAdded(card: SavedCard): void;
  onClose(): void;
}

export function AddCardSheet({ form, onAdded, onClose }: AddCardSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = form;
  const { mutate, error, isPending } = useAddCard();
  const pan = extractDigits(useWatch({ control, name: 'pan' }));
  const brand = detectCardBrand(pan);
  // Not every local card is known to pass the Luhn check, so a failure warns instead of refusing.
  const [warnedPan, setWarnedPan] = useState<string | null>(null);
  const isWarningShown = warnedPan === pan;

  const saveCard = handleSubmit(({ holderName }) => {
    if (passesLuhnCheck(pan) || isWarningShown) mutate({ pan, holderName }, { onSuccess: onAdded });
    else setWarnedPan(pan);
  });

  return (
    <Sheet title={t('payouts.cards.add')} onClose={() => !isPending && onClose()}>
      <TextField
        control={control}
        name="pan"
        rules={{
          validate: (text) =>
            extractDigits(text).length === CARD_DIGIT_COUNT || t('payouts.cards.numberInvalid'),
        }}
        label={t('payouts.cards.number')}
        labelDetail={brand && t(`cardBrand.${brand}`)}
        hint={t('payouts.cards.numberHint')}
        leading={<Icon name="credit-card" color={brand ? 'accentText' : 'textSecondary'} />}
        placeholder="0000 0000 0000 0000"
        formatText={(text) => formatCardNumber(extractDigits(text))}
        inputMode="numeric"
        autoComplete="cc-number"
      />
      <TextField
        control={control}
        name="holderName"
        rules={{
          validate: (name) => /^\D+$/.test(name.trim()) || t('payouts.cards.holderNameInvalid'),
        }}
        label={t('payouts.cards.holderName')}
        hint={t('payouts.cards.holderNameHint')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="name"
      />
      {isWarningShown && (
        <Notice
          tone="pending"
          icon="warning-amber"
          title={t('payouts.cards.checksum.title')}
          text={t('payouts.cards.checksum.text')}
        />
      )}
      <ErrorNotice error={error} />
      <Button
        variant={isWarningShown ? 'outline' : 'accent'}
        label={t(isWarningShown ? 'payouts.cards.checksum.confirm' : 'general.save')}
        isBusy={isPending}
        onPress={saveCard}
      />
      {/* This button takes the position of Save, so a double tap cannot confirm the warning. */}
      {isWarningShown && (
        <Button label={t('payouts.cards.checksum.edit')} onPress={() => form.setFocus('pan')} />
      )}
    </Sheet>
  );
}
