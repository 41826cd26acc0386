export const DURATION_MS = {
  press: 90,
  segment: 150,
  row: 220,
  sheetIn: 320,
  sheetOut: 220,
  toast: 2_500,
  longToast: 7_000,
  screenReaderActionToast: 60_000,
} as const;

/** Distance in points that a control moves down while it is pressed. */
export const PRESS_OFFSET = 2;
