export const MAX_CLASS_COUNT = 10_000;
export const MIN_CLASS_DURATION_SEC = 10;
export const MAX_CLASS_DURATION_SEC = 300;
export const MIN_SERIES_DAY_COUNT = 8;
export const MAX_SERIES_DAY_COUNT = 30;
