type FileErrorReason =
  | 'cameraDenied'
  | 'cameraUnavailable'
  | 'tooLarge'
  | 'empty'
  | 'unsupportedType'
  | 'unreadableSource'
  | 'diskFull'
  | 'locked'
  | 'keyMissing'
  | 'altered'
  | 'shareFailed';

/** A failure that has its own message for the user, under `documents.errors`. */
export class FileError extends Error {
  readonly reason: FileErrorReason;

  constructor(reason: FileErrorReason, cause?: unknown) {
    super(`File operation failed with reason "${reason}"`, { cause });
    this.name = 'FileError';
    this.reason = reason;
  }
}

/** Returns a rejection handler that wraps any error in a `FileError`. */
export function rethrowAsFileError(reason: FileErrorReason) {
  return (cause: unknown): never => {
    throw new FileError(reason, cause);
  };
}
