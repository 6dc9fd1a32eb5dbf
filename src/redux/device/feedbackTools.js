// What only Feedback asks of the device. It loads with that screen, which keeps its libraries out of start-up.
export { buildSettings } from './buildSettings';
export { readDiagnostics } from './diagnostics';
export { postFeedback } from './http';
export { mail } from './mail';
