/**
 * Opens the browser's file chooser.
 * @param {Partial<Record<'accept' | 'capture' | 'multiple' | 'webkitdirectory', string>>} attributes
 * @returns {Promise<File[]>} None on cancel.
 */
export async function chooseFiles(attributes) {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari sends no events to an input that is not in the page.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? []);
}
