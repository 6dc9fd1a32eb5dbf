import { Picture } from '@/components/photos/Thumbnail';
import { useThumbnails } from '@/hooks/usePhotos';

/**
 * A bag's first photo, for its row in the picker. The photos are read only once that opens.
 * @param {{ bag: { id: string, name: string } }} props
 */
export function BagPicture({ bag }) {
  const { photos, actions } = useThumbnails()(bag);
  return photos.length > 0 && <Picture sha256={photos[0].sha256} side={44} locate={actions.locate} />;
}
