export const PRESS_SCALE = 0.97;
export const DISABLED_OPACITY = 0.45;

export const DURATION_MS = {
  press: 80,
  slide: 180,
  sheetOpen: 240,
  sheetClose: 220,
  skeletonPulse: 1300,
  toast: 4000,
} as const;
