// The drawing libraries load after the numbers are on screen.
import { lazy } from '@/components/ui/lazy';

const load = () => import('./charts');

export const SeriesChart = lazy(async () => ({ default: (await load()).SeriesChart }));
export const GrindCharts = lazy(async () => ({ default: (await load()).GrindCharts }));
export const CurvePanel = lazy(async () => ({ default: (await load()).CurvePanel }));
export const CurvePlot = lazy(async () => ({ default: (await load()).CurvePlot }));
