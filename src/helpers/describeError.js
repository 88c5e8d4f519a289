import AppError from './AppError.js';

// How SQLite, Android, iOS and browsers word a full disk.
const DISK_FULL = /SQLITE_FULL|disk is full|ENOSPC|no space left|enough space|out of space|QuotaExceeded/i;

const isDiskFull = (error) =>
  Boolean(error) && (DISK_FULL.test(`${error.name} ${error.message}`) || isDiskFull(error.cause));

/** Any failure as a sentence for the user. `fallback` stands for one that we have no words for. */
export default function describeError(error, t, fallback = t('common.failure.unexpected')) {
  if (isDiskFull(error)) return t('common.failure.diskFull');
  if (error instanceof AppError) return t(error.code, error.values);
  if (error?.name === 'ValidationError') return t(`validation.${error.errors[0]}`, fallback);
  return fallback;
}
