// The native views of a rendered tree, without the components between them.

const isHost = (element) => typeof element.type === 'string';

export const hostChildren = (element) =>
  element.children.flatMap((child) => (typeof child === 'string' ? [] : isHost(child) ? [child] : hostChildren(child)));

/** From the nearest. */
export const hostAncestors = ({ parent }) => (parent ? [parent, ...hostAncestors(parent)].filter(isHost) : []);

export const textOf = (element) =>
  element.children.map((child) => (typeof child === 'string' ? child : textOf(child))).join('');
