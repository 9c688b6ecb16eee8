import { connect } from './connect';
import { openLogbookFile } from '@/shared/db/openFile';

/** The app's one connection, shared by the screens and by background tasks. */
export const logbook = connect(openLogbookFile);
