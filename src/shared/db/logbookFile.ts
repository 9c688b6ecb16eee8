/** Part of the stored format: under another name the app would start with an empty logbook. */
export const LOGBOOK_FILE = 'logbook.db';
