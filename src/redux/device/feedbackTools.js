// What only Feedback asks of the device. It loads with that screen, which keeps its libraries out of start-up.
export { buildSettings } from './buildSettings';
export { readDiagnostics } from './diagnostics';
export { downscale } from './downscale';
export { postFeedback } from './http';
export { mail } from './mail';
export { pickPhotos } from './photoPicker';
export { storedPictureUri } from './pictureFiles';
