import { Refusal } from '@/shared/utils/errors';

export const FILE_LIMIT_MB = 100;

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > FILE_LIMIT_MB * 1024 * 1024) {
    throw new Refusal(
      `This file is larger than ${FILE_LIMIT_MB} MB, the most that the app can read.`,
    );
  }
}
