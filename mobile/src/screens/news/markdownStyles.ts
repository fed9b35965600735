import { colors } from '@mohir-usta/common/colors';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { fontFamilies } from '../../constants/typography';

const TEXT_SIZE = { fontSize: 16, lineHeight: 24 };
const LIST_MARKER = {
  ...TEXT_SIZE,
  minWidth: spacing.xl,
  paddingHorizontal: spacing.xs,
  fontFamily: fontFamilies.extraBold,
  color: colors.accentText,
};

/** The keys are react-native-markdown-display's rule names, except `heading`, which all levels share. */
export const markdownStyles = StyleSheet.create({
  body: { gap: spacing.md },
  paragraph: {},
  textgroup: TEXT_SIZE,
  heading: { marginTop: spacing.sm },
  strong: { fontFamily: fontFamilies.semiBold, color: colors.primary },
  link: {
    fontFamily: fontFamilies.semiBold,
    color: colors.accentText,
    textDecorationLine: 'underline',
  },
  blockquote: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  bullet_list: { gap: spacing.sm },
  ordered_list: { gap: spacing.sm },
  bullet_list_icon: LIST_MARKER,
  ordered_list_icon: LIST_MARKER,
  hr: { height: 1, backgroundColor: colors.border },
});
