import type { NextTurn } from './port';

export const nextTurn: NextTurn = () => new Promise((resolve) => setTimeout(resolve, 0));
