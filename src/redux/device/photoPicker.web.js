/** @type {typeof import('./photoPicker').pickPhotos} */
export async function pickPhotos(most) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: most > 1,
    hidden: true,
  });
  // Safari sends no events to an input that is not in the page.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const uris = Array.from(input.files ?? [], (file) => URL.createObjectURL(file));
  return { uris, release: async () => uris.forEach((uri) => URL.revokeObjectURL(uri)) };
}
