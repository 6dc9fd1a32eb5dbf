import { installPackages } from './install.mjs';
import { buildWeb, DIST } from './webBuild.mjs';

installPackages();
await buildWeb(DIST);
