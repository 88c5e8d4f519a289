import { FIXED_BUSINESS } from '../backend/memoryRoutes.js';

/** Stands in for the business registry: every valid VAT number has this one record. */
export const fixedLookup = async () => FIXED_BUSINESS;
