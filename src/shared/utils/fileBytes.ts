/** A file that is read a piece at a time. */
export interface FileBytes {
  size: number;
  read(start: number, end: number): Promise<Uint8Array>;
}
