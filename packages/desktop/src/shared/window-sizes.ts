export const DEFAULT_WINDOW_SIZE = { width: 620, height: 640 };
export const MIN_WINDOW_SIZE = { width: 520, height: 540 };
