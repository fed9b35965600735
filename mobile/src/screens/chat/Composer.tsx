import { formatNumber } from '@mohir-usta/common/amounts';
import { colors } from '@mohir-usta/common/colors';
import { MAX_CHAT_MESSAGE_LENGTH } from '@mohir-usta/common/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Photo } from '../../components/photos/Photo';
import { PhotoSourceSheet } from '../../components/photos/PhotoSourceSheet';
import { Text } from '../../components/Text';
import { layout, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/layout';
import { MAX_FONT_SCALE, typography } from '../../constants/typography';
import { useFontScale } from '../../hooks/useFontScale';
import { useDependencies } from '../../services/dependencies';
import { useChatDraft } from './useChatDraft';

interface ComposerProps {
  /** Starts the message with the installation that it is about. */
  serial: string | undefined;
  onEnqueued(): void;
}

export function Composer({ serial, onEnqueued }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { photoStorage } = useDependencies();
  const { draft, updateDraft, enqueueDraft } = useChatDraft(serial);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const oneLineHeight = MIN_TOUCH_SIZE * useFontScale();
  const { text, photoName } = draft;
  const isEmpty = text.trim() === '' && photoName === null;
  const isTooLong = text.trim().length > MAX_CHAT_MESSAGE_LENGTH;

  return (
    <>
      {photoName !== null && (
        <View style={layout.row}>
          <Photo photo={{ photoName }} style={styles.photo} />
          <Text variant="bodyStrong" style={layout.fill}>
            {t('chat.composer.photoAttached')}
          </Text>
          <IconButton
            icon="close"
            label={t('chat.composer.removePhoto')}
            onPress={() => {
              updateDraft({ photoName: null });
              photoStorage.deletePhoto(photoName);
            }}
          />
        </View>
      )}
      {isTooLong && (
        <Text role="alert" variant="caption" color="danger">
          {t('chat.composer.tooLong', { maxLength: formatNumber(MAX_CHAT_MESSAGE_LENGTH) })}
        </Text>
      )}
      <View style={styles.row}>
        <IconButton
          icon="add-a-photo"
          label={t('photos.addTitle')}
          isDisabled={photoName !== null}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetOpen(true);
          }}
        />
        <TextInput
          multiline
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.placeholder')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={(changedText) => updateDraft({ text: changedText })}
          style={[styles.input, text === '' && { height: oneLineHeight }]}
        />
        <IconButton
          variant="accent"
          icon="send"
          label={t('chat.composer.send')}
          isDisabled={isEmpty || isTooLong}
          onPress={() => enqueueDraft().then(onEnqueued)}
        />
      </View>
      {isSheetOpen && (
        <PhotoSourceSheet
          maxCount={1}
          onPicked={([pickedName = null]) => updateDraft({ photoName: pickedName })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56, borderRadius: radii.tile },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginLeft: -spacing.sm },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.page,
    color: colors.text,
  },
});
