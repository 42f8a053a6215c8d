import { createRequire } from 'node:module';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../app');
export const DEV_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const MEDIA_DIRECTORY = path.resolve(import.meta.dirname, '../../.output/media');
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
