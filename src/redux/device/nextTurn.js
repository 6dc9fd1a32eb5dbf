/** @returns {Promise<void>} Settles after waiting taps and drawing have had their turn. */
export const nextTurn = () => new Promise((resolve) => setTimeout(resolve));
