import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';

const EARLIER_BUILDS = 5;

/** Lists the files that only earlier builds use, a paragraph for each build. Its name keeps them out of `npm pack`. */
const EARLIER_LIST = '.npmignore';

export const STAMP = '.fingerprint';

/**
 * Moved last, in this order: once one of these is in place, a browser or the next build takes the files before it to be
 * there.
 */
const LAST = ['/index.html', '/sw.js', `/${STAMP}`];

const pathsIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name !== EARLIER_LIST)
    .map(({ parentPath, name }) => `/${relative(folder, join(parentPath, name)).replaceAll(sep, '/')}`);

function earlierBuildsIn(folder) {
  const list = join(folder, EARLIER_LIST);
  const paragraphs = existsSync(list) ? readFileSync(list, 'utf8').split('\n\n') : [];
  return paragraphs.map((paragraph) => paragraph.split('\n').filter(Boolean));
}

/**
 * Moves a finished build into a folder that is being served, so that the folder holds a whole app at every moment.
 * The files of the last few builds stay, since an open tab still loads its screens from them.
 */
export function replaceBuild(folder, finished) {
  mkdirSync(folder, { recursive: true });
  const current = pathsIn(finished).sort((a, b) => LAST.indexOf(a) - LAST.indexOf(b));
  const listed = earlierBuildsIn(folder);
  const previous = pathsIn(folder).filter((path) => !listed.flat().includes(path));
  const earlier = [previous, ...listed]
    .map((paths) => paths.filter((path) => !current.includes(path)))
    .filter((paths) => paths.length > 0);

  for (const path of current) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    renameSync(join(finished, path), join(folder, path));
  }
  for (const path of earlier.splice(EARLIER_BUILDS).flat()) rmSync(join(folder, path), { force: true });
  writeFileSync(join(folder, EARLIER_LIST), earlier.map((paths) => paths.join('\n')).join('\n\n'));
}
