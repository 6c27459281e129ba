#!/usr/bin/env node
import { createRequire } from 'node:module';

import { register } from 'tsx/cjs/api';

if (process.argv.length === 2) process.argv.push('serve', '--sample');

register();
createRequire(import.meta.url)('../server/cli.ts');
