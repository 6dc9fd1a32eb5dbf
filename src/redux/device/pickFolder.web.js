import { checkFileCount } from '@/redux/model/readers/files/fileLimits';
import { chooseFiles } from './chooseFiles.web';
import { fileOfBlob } from './files.web';

/** @type {typeof import('./pickFolder').pickFolder} */
export async function pickFolder() {
  const chosen = await chooseFiles({ webkitdirectory: '' });
  if (chosen.length === 0) return null;
  checkFileCount(chosen.length);
  const [name] = chosen[0].webkitRelativePath.split('/');
  const files = chosen.map((file) => ({
    name: file.webkitRelativePath.slice(name.length + 1),
    size: file.size,
    modifiedAt: file.lastModified,
    open: async () => fileOfBlob(file),
  }));
  return { name, files };
}
