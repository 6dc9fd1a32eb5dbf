export { mergeRows as mergeOurCsv } from './mergeRows';
