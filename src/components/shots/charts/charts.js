// One entry, so that the charts make one chunk. Code shared between chunks would load at start.
export { default as CurvePanel } from '@/components/shots/curves/CurvePanel';
export { default as CurvePlot } from '@/components/shots/curves/CurvePlot';
export { default as GrindCharts } from './GrindCharts';
export { default as SeriesChart } from './SeriesChart';
