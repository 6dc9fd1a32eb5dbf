/** @type {typeof import('./shareText').shareText} */
export async function shareText(message) {
  await navigator.clipboard.writeText(message);
  return 'copied';
}
