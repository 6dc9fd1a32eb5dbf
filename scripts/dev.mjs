import { trimFonts } from './fonts.mjs';
import { installPackages } from './install.mjs';
import { run } from './run.mjs';

installPackages();
await trimFonts();
run('expo', ['start', ...process.argv.slice(2)]);
