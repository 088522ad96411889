import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const DEV_PROJECT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev');
/** Generated files of the dev commands. Git ignores it. */
export const BUILD_DIRECTORY = path.join(DEV_PROJECT_DIRECTORY, '.build');
