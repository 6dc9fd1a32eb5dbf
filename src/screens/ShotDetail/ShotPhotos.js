import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { usePhotos } from '@/hooks/usePhotos';

/** @param {{ shotId: string }} props */
export const ShotPhotos = ({ shotId }) => <PhotoStrip {...usePhotos({ shotId })} />;
