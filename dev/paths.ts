import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
export const STATE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev');

/** Relative to the project directory, as Expo's `EXPO_PUBLIC_FOLDER` requires. */
export const PREVIEW_PUBLIC_DIRECTORY = 'dev/preview/public';
