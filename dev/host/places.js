import { join } from 'node:path';

export const DEV_DIR = join(import.meta.dirname, '..');
export const ROOT_DIR = join(DEV_DIR, '..');
export const EXPORT_DIR = join(DEV_DIR, 'dist');
