/** @typedef {import('@/components/shots/plot/plotGeometry').Axis} Axis */

export {};
