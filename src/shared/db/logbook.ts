import { connect } from './connect';
import { logbookFile } from './logbookFile';

/** The app's one connection, shared by the screens and by background tasks. */
export const logbook = connect(logbookFile);
