/**
 * A browser reads a picked photo where it is.
 * @type {typeof import('./photoCopies').erasePhotoCopies}
 */
export async function erasePhotoCopies() {}
