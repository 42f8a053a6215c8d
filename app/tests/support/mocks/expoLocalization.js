const DEFAULT_SETTINGS = { timeZone: 'Europe/London', regionCode: 'GB', uses24hourClock: true };

let settings = DEFAULT_SETTINGS;

/** Sets any of timeZone, regionCode and uses24hourClock, and resets the others. */
export function setRegionSettings(overrides) {
  settings = { ...DEFAULT_SETTINGS, ...overrides };
}

export function getCalendars() {
  const { timeZone, uses24hourClock } = settings;
  return [{ calendar: 'gregory', firstWeekday: 2, timeZone, uses24hourClock }];
}

export function useLocales() {
  const { regionCode } = settings;
  return [{ languageTag: 'en-GB', languageCode: 'en', textDirection: 'ltr', regionCode }];
}
