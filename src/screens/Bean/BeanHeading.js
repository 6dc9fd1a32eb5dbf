import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { WithThumbnail } from '@/components/photos/WithThumbnail';
import { layout } from '@/components/theme/layout';
import { Footnote } from '@/components/ui/Footnote';
import { Stamp } from '@/components/ui/Stamp';
import { Heading } from '@/components/ui/Text';
import { useThumbnails } from '@/hooks/usePhotos';
import { listOrigin } from '@/redux/model/display/coffeeText';
import { bagNameOf } from '@/redux/model/display/itemText';
import { withMarks } from '@/redux/model/values/numbers';
import { joinFacts } from '@/redux/model/values/text';

/**
 * @param {object} props
 * @param {import('@/redux/model/records/records').Bean} props.bean
 * @param {import('@/redux/model/display/format').Display} props.display
 */
export function BeanHeading({ bean, display }) {
  const origin = joinFacts(...listOrigin(bean), bean.bagWeightG !== null && `${withMarks(bean.bagWeightG)}\u00a0g`);
  const thumbnailOf = useThumbnails();
  return (
    <WithThumbnail isHeading {...thumbnailOf(bean)}>
      <View style={layout.spread}>
        <Heading style={layout.shrink}>{bagNameOf({ beanId: bean.id, beanName: bean.name }, display)}</Heading>
        {bean.archived && <Stamp label={t`Archived`} />}
      </View>
      <Footnote text={origin} />
    </WithThumbnail>
  );
}
