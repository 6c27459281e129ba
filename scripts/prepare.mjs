// npm runs this when it packs the project or installs it from git, and the package needs the web
// build then. It also runs after an install in a checkout, where nothing needs building yet.
import { execSync } from 'node:child_process';

const { npm_command: command, INIT_CWD: startedIn = '' } = process.env;
const isCheckoutInstall =
  ['ci', 'install'].includes(command) && startedIn.startsWith(process.cwd());

if (!isCheckoutInstall) execSync('npm run -s build', { stdio: ['ignore', 2, 2] });
