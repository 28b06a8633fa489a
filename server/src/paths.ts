import { fileURLToPath } from 'node:url';

// src/ and dist/ are siblings, so these paths hold for the source and for the built server.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const OFFICE_DIRECTORY = fileURLToPath(new URL('../../office/dist', import.meta.url));
