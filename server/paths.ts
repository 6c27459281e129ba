import path from 'node:path';

import envPaths from 'env-paths';

const PACKAGE_ROOT = path.resolve(__dirname, '..');
const IS_INSTALLED = PACKAGE_ROOT.split(path.sep).includes('node_modules');

/** An upgrade replaces an installed package's folder, so only a checkout keeps data in its own. */
const DATA_FOLDER = IS_INSTALLED
  ? envPaths('tank-tracker', { suffix: '' }).data
  : path.join(PACKAGE_ROOT, '.data');

export const DEFAULT_DATABASE = path.join(DATA_FOLDER, 'tank-tracker.sqlite');
export const WEB_BUILD = path.join(PACKAGE_ROOT, 'dist', 'web');
