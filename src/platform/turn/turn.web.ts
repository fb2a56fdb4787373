import type { NextTurn } from './port';

/** A message comes at once, where a timer takes 4 ms, and a second in a hidden tab. */
export const nextTurn: NextTurn = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
