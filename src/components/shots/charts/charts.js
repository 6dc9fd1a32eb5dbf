// One entry, so that the charts make one chunk. Code shared between chunks would load at start.
export { default as GrindCharts } from './GrindCharts';
export { default as SeriesChart } from './SeriesChart';
