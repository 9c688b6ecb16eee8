import { readFrame } from './frameReader';

// The Record Access Control Point (2A52). Its opcode 2 erases a meter, and is never sent.
const OPCODES = { records: 1, count: 4 };
const ALL = 1;
const AT_LEAST = 3;
const BY_SEQUENCE = 1;
const COUNT_REPLY = 5;
const RESULT_REPLY = 6;
const SUCCESS = 1;
const NO_RECORDS = 6;

export type Request = keyof typeof OPCODES;

export interface Reply {
  to: Request;
  /** Having no records counts as success. */
  succeeded: boolean;
  count?: number;
}

/** Asks about every record, or about those from a sequence number on. */
export function encodeRequest(request: Request, from?: number): Uint8Array {
  return from === undefined
    ? Uint8Array.of(OPCODES[request], ALL)
    : Uint8Array.of(OPCODES[request], AT_LEAST, BY_SEQUENCE, from & 0xff, from >> 8);
}

export function decodeReply(bytes: Uint8Array): Reply | undefined {
  return readFrame<Reply | undefined>(bytes, (read) => {
    const opcode = read.byte();
    read.skip(1);
    if (opcode === COUNT_REPLY) return { to: 'count', succeeded: true, count: read.word() };
    if (opcode !== RESULT_REPLY) return undefined;
    const to = read.byte() === OPCODES.count ? 'count' : 'records';
    return { to, succeeded: [SUCCESS, NO_RECORDS].includes(read.byte()) };
  });
}
