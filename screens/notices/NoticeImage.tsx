import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';

import Banner from '@/components/Banner';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii } from '@/theme';

const INITIAL_ASPECT_RATIO = 16 / 9;
const MIN_ASPECT_RATIO = 1 / 2;

type NoticeImageProps = { url: string };

/** Takes the image's own proportions, because a flyer must not be cropped. */
export default function NoticeImage({ url }: NoticeImageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return <Banner tone="neutral" icon="image-outline" message={t('notices.imageFailed')} />;
  }
  return (
    <Image
      accessible
      role="img"
      accessibilityLabel={t('notices.image')}
      source={url}
      contentFit="contain"
      style={{ aspectRatio, borderRadius: radii.field, backgroundColor: colors.background }}
      onLoad={({ source }) =>
        setAspectRatio(Math.max(source.width / source.height, MIN_ASPECT_RATIO))
      }
      onError={() => setHasFailed(true)}
    />
  );
}
