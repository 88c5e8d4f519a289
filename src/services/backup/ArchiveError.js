import AppError from '../../helpers/AppError.js';

/**
 * The reason why an archive cannot be restored.
 * @param {'damaged' | 'foreign' | 'nested' | 'newer' | 'oversized' | 'unsupported'} reason a key of `backup.errors`
 */
export default class ArchiveError extends AppError {
  constructor(reason, cause) {
    super(`backup.errors.${reason}`, { cause });
  }
}
