import clsx from 'clsx';
import {Image} from 'react-native';

interface DescribedImageProps {
  uri: string;
  /** Null hides the image from screen readers. */
  description: string | null;
  isUncropped?: boolean;
  className?: string;
}

/** A full-width 16:9 picture. */
export function DescribedImage({uri, description, isUncropped, className}: DescribedImageProps) {
  return (
    <Image
      // In a recycled list row, the previous item's picture would stay until this one has loaded.
      key={uri}
      source={{uri}}
      resizeMode={isUncropped ? 'contain' : 'cover'}
      accessible={description !== null}
      aria-label={description ?? undefined}
      accessibilityIgnoresInvertColors
      className={clsx('aspect-video w-full rounded-xl bg-muted', className)}
    />
  );
}
