/** @type {typeof import('./jpegPart').jpegPart} */
export const jpegPart = async (uri, name) => new File([await (await fetch(uri)).blob()], name, { type: 'image/jpeg' });
