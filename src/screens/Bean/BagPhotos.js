import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { usePhotos } from '@/hooks/usePhotos';

/** @param {{ beanId: string }} props */
export const BagPhotos = ({ beanId }) => <PhotoStrip {...usePhotos({ beanId })} />;
