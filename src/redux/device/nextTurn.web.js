/**
 * A browser slows the timers of a tab that is behind another to one a second, but not its messages.
 * @type {typeof import('./nextTurn').nextTurn}
 */
export const nextTurn = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
