export const colors = {
  primary: '#0B1E3F',
  primaryLight: '#18335C',
  primaryTint: '#EFF6FF',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#B9C6DC',
  onPrimaryFill: 'rgba(255, 255, 255, 0.16)',
  /** Takes `primary` text: white on it fails contrast. */
  accent: '#FF6B00',
  accentLight: '#FF8A3D',
  accentText: '#C2410C',
  accentTint: '#FFF1E7',
  accentBorder: '#FFE2CC',
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  inputBorder: '#CBD5E1',
  divider: '#EEF2F7',
  imageBackground: '#D8DFE9',
  backdrop: 'rgba(11, 30, 63, 0.55)',
  viewfinder: '#111827',
  text: '#1E293B',
  textSecondary: '#5B6B82',
  success: '#047857',
  successTint: '#ECFDF5',
  pending: '#854D0E',
  pendingTint: '#FEF9C3',
  danger: '#991B1B',
  dangerTint: '#FEE2E2',
  info: '#0369A1',
  infoTint: '#E0F2FE',
  neutral: '#475569',
  neutralTint: '#EEF2F7',
  bronze: '#F0B98A',
  silver: '#E2E8F0',
  gold: '#FCD34D',
  hotPipe: '#E5533D',
  coldPipe: '#3B82F6',
} as const;

export type ColorName = keyof typeof colors;

/** The text and fill colours of chips, icon tiles and notices. */
export const toneColors = {
  success: { text: 'success', fill: 'successTint' },
  pending: { text: 'pending', fill: 'pendingTint' },
  danger: { text: 'danger', fill: 'dangerTint' },
  info: { text: 'info', fill: 'infoTint' },
  neutral: { text: 'neutral', fill: 'neutralTint' },
  accent: { text: 'accentText', fill: 'accentTint' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof toneColors;
