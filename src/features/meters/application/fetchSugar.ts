import type { Bookmark } from '../domain/meter';
import { decodeReply, encodeRequest, type Reply, type Request } from '../domain/recordAccess';
import { SugarStream } from '../domain/sugarStream';
import { PAIRING_MS, pause, SETTLE_MS, type Transfer, type TransferEnd } from './transfer';

const SILENCE_MS = 10_000;

interface Fetched {
  end: TransferEnd;
  bookmark?: Bookmark;
}

/** Until the phone and the meter have paired, the meter refuses every command. */
async function sendOncePaired({ link, inbox }: Transfer, command: Uint8Array): Promise<boolean> {
  for (let waited = 0; waited < PAIRING_MS; waited += SETTLE_MS) {
    await pause(SETTLE_MS);
    if (inbox.lost) break;
    try {
      await link.write('recordAccess', command);
      return true;
    } catch {
      continue;
    }
  }
  return false;
}

/** Saves records as they arrive, until the meter has replied and fallen quiet. */
async function receive(
  { link, inbox, save }: Transfer,
  request: Request,
  stream: SugarStream,
): Promise<Reply | undefined> {
  let reply: Reply | undefined;
  for (;;) {
    // Each characteristic has a queue of its own, so the reply can overtake the last record.
    const frames = await inbox.take(reply ? SETTLE_MS : SILENCE_MS);
    if (frames.length === 0) return reply;
    const now = Date.now();
    const arrivals = frames.flatMap(({ channel, bytes }) => {
      if (channel === 'sugar') return stream.addMeasurement(bytes, now);
      if (channel === 'context') return stream.addContext(bytes, now);
      const decoded = decodeReply(bytes);
      if (decoded?.to === request) reply = decoded;
      return [];
    });
    await save(link.has('context') ? arrivals : [...arrivals, ...stream.stopWaiting(now)]);
  }
}

async function fetchFrom(transfer: Transfer, from?: Bookmark): Promise<Fetched> {
  const stream = new SugarStream(from);
  const send = (request: Request): Promise<boolean> =>
    sendOncePaired(transfer, encodeRequest(request, from?.sequence));

  if (!(await send('count')))
    return { end: transfer.inbox.lost ? 'dropped' : 'declined', bookmark: from };
  const count = (await receive(transfer, 'count', stream))?.count;
  // The record at the bookmark is fetched again, as proof that the numbering still holds.
  if (count !== undefined) transfer.expect(Math.max(0, from ? count - 1 : count));

  const reply = (await send('records')) ? await receive(transfer, 'records', stream) : undefined;
  if (reply?.succeeded) await transfer.save(stream.stopWaiting(Date.now()));
  if (reply && from && !stream.metBookmark) return fetchFrom(transfer);
  const end = reply ? (reply.succeeded ? 'finished' : 'declined') : 'dropped';
  return { end, bookmark: stream.bookmark(end === 'finished') };
}

/** Fetches what follows the bookmark, or everything where the meter cannot continue from it. */
export function fetchSugar(transfer: Transfer, bookmark?: Bookmark): Promise<Fetched> {
  for (const channel of ['sugar', 'context', 'recordAccess'] as const) {
    if (transfer.link.has(channel)) transfer.link.subscribe(channel);
  }
  return fetchFrom(transfer, bookmark);
}
