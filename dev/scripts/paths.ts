import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const DEV_PROJECT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev');
/** Generated files of the dev commands. Git ignores it. */
export const BUILD_DIRECTORY = path.join(DEV_PROJECT_DIRECTORY, '.build');
export const WEB_EXPORT_DIRECTORY = path.join(BUILD_DIRECTORY, 'web');
export const EMULATOR_DIRECTORY = path.join(BUILD_DIRECTORY, 'emulators');
export const EMULATOR_LOG_FILE = path.join(EMULATOR_DIRECTORY, 'emulators.log');
export const CLOCK_OFFSET_FILE = path.join(EMULATOR_DIRECTORY, 'clock-offset');
