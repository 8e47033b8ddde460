export type StorageErrorCode = 'readFailed' | 'invalidData' | 'newerFormat' | 'writeFailed';

export class StorageError extends Error {
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'StorageError';
    this.code = code;
  }
}

/** Gives a rejection of the key-value storage a `code` that a screen can explain. */
export async function wrapStorageError<Result>(
  code: StorageErrorCode,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (cause) {
    throw new StorageError(code, `Key-value storage operation failed with code ${code}`, cause);
  }
}

export function getStorageErrorCode(error: unknown): StorageErrorCode {
  return error instanceof StorageError ? error.code : 'invalidData';
}
