export const NAVY = '#0B1E3F';
export const LIGHT_NAVY = '#27467A';
export const ORANGE = '#FF6B00';
export const GOLD = '#FCD34D';
export const RED = '#E5533D';
export const BLUE = '#3B82F6';
export const WHITE = '#FFFFFF';
