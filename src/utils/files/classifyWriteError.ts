import type { Services } from '../services/services';
import { FileError } from './FileError';

// File systems refuse writes before the last block is used.
const DISK_RESERVE_BYTES = 10_000_000;

/** The platforms share no error code for a full disk, so the available space decides. */
export function classifyWriteError(services: Services, error: unknown, byteCount: number): unknown {
  const isDiskFull = services.getAvailableDiskSpace() < byteCount + DISK_RESERVE_BYTES;
  return isDiskFull ? new FileError('diskFull', error) : error;
}
