/** Part of the stored format: under another name the app would start with an empty logbook. */
export const LOGBOOK_FILE = 'logbook.db';

/** What a damaged logbook is kept as, once what could be read of it has been saved. */
export const DAMAGED_FILE = 'logbook-damaged.db';
