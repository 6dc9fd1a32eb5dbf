/**
 * Props that keep a list's rows in the order shown. A phone goes by their places on screen.
 * @type {Pick<import('@shopify/flash-list').FlashListProps<unknown>, 'CellRendererComponent'>}
 */
export const IN_READING_ORDER = {};
