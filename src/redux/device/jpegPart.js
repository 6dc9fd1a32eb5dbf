/**
 * A JPEG as a part of a form. React Native takes a description in place of a file, and reads the file itself.
 * @param {string} uri
 * @param {string} name
 * @returns {Promise<Blob>}
 */
export const jpegPart = async (uri, name) => /** @type {any} */ ({ uri, name, type: 'image/jpeg' });
