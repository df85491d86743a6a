import path from 'node:path';

/** This file runs from `src/`, and from `dist/` once bundled. Both are one level below the package. */
const PACKAGE_DIRECTORY = path.join(import.meta.dirname, '..');

export const MIGRATIONS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'migrations');

export const WEB_BUILD_DIRECTORY = path.join(PACKAGE_DIRECTORY, '../frontend/dist/web');
