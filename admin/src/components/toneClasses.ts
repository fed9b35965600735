import type { Tone } from '@mohir-usta/common/colors';

export const TONE_CLASSES: Record<Tone | 'bronze' | 'silver' | 'gold', string> = {
  success: 'bg-success-tint text-success',
  pending: 'bg-pending-tint text-pending',
  danger: 'bg-danger-tint text-danger',
  info: 'bg-info-tint text-info',
  neutral: 'bg-neutral-tint text-neutral',
  accent: 'bg-accent-tint text-accent-text',
  bronze: 'bg-bronze text-primary',
  silver: 'bg-silver text-primary',
  gold: 'bg-gold text-primary',
};

export type ToneName = keyof typeof TONE_CLASSES;
