/** The system's settings. `Date` knows nothing of them, as on Hermes after a flight. */
export const system = { timeZone: 'UTC', uses24hourClock: true };

export const getCalendars = () => [{ calendar: 'gregory', firstWeekday: 2, ...system }];
