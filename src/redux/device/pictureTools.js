// What choosing a picture asks of the device. It loads on first use, which keeps its libraries out of start-up.
export { downscale, downscaleBytes } from './downscale';
export { pickPhotos, takePhoto } from './photoPicker';
