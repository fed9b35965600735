import { colors } from '@mohir-usta/common/colors';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER, layout, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/layout';
import { Field, type FieldProps } from '../form/Field';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';
import { PhotoSourceSheet, type PhotoSourceSheetProps } from './PhotoSourceSheet';

const COLUMN_COUNT = 3;

interface PhotoFieldProps extends FieldProps, Omit<PhotoSourceSheetProps, 'onClose'> {
  photoNames: string[];
  onRemove(photoName: string): void;
}

export function PhotoField({
  photoNames,
  maxCount,
  onPicked,
  onPickingChange,
  onRemove,
  ...fieldProps
}: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const slotSize =
    (useWindowDimensions().width - 2 * GUTTER - (COLUMN_COUNT - 1) * spacing.md) / COLUMN_COUNT;
  const slotStyle = { width: slotSize, height: slotSize, borderRadius: radii.control };

  return (
    <Field {...fieldProps} labelDetail={`${photoNames.length} / ${maxCount}`}>
      <View style={layout.row}>
        {photoNames.map((photoName, index) => (
          <View key={photoName}>
            <Photo photo={{ photoName }} style={slotStyle} />
            <Touchable
              aria-label={t('photos.remove', { number: index + 1 })}
              onPress={() => onRemove(photoName)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={18} color="onPrimary" />
              </View>
            </Touchable>
          </View>
        ))}
        {photoNames.length < maxCount && (
          <Touchable
            aria-label={t('photos.addTitle')}
            style={[
              layout.centered,
              slotStyle,
              styles.addSlot,
              fieldProps.errorText !== undefined && styles.invalidSlot,
            ]}
            onPress={() => {
              Keyboard.dismiss();
              setIsSheetOpen(true);
            }}
          >
            <Icon name="add-a-photo" size={28} />
            <Text variant="captionStrong" color="primary">
              {t('photos.add')}
            </Text>
          </Touchable>
        )}
      </View>
      {isSheetOpen && (
        <PhotoSourceSheet
          maxCount={maxCount - photoNames.length}
          onPicked={onPicked}
          onPickingChange={onPickingChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  addSlot: {
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  invalidSlot: { borderColor: colors.danger },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.primary },
});
