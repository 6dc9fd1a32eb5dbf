import { buildWeb } from './webBuild.mjs';

await buildWeb('dist');
