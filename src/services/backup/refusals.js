import AppError from '../../helpers/AppError.js';

export const damagedArchive = (cause) => new AppError('backup.errors.damaged', { cause });
export const foreignArchive = () => new AppError('backup.errors.foreign');
export const newerArchive = () => new AppError('backup.errors.newer');
export const oversizedArchive = () => new AppError('backup.errors.oversized');
