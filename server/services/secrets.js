import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits, for a technician's token or an office key. */
export const newSecret = () => randomBytes(32).toString('base64url');

/** A secret this random cannot be guessed, so a slow password hash would add nothing. */
export const hashSecret = (secret) => createHash('sha256').update(secret).digest('hex');
