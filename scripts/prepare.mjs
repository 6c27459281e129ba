// npm runs this when it packs the project or installs it from git, and the package needs the web
// build then. It also runs after an install in a checkout, where nothing needs building yet.
import { execSync } from 'node:child_process';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const isCheckoutInstall = command !== 'pack' && project === process.cwd();

// The outer command's options arrive as variables, and must not steer the build's own install.
const env = { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false' };

if (!isCheckoutInstall) execSync('npm run -s build', { env, stdio: ['ignore', 2, 2] });
