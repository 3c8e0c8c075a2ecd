import clsx from 'clsx';

import type {ArticleSpan} from '@/api/generated';
import {Text, type TextProps} from '@/components/Text';

interface ArticleSpanTextProps {
  span: ArticleSpan;
  variant: TextProps['variant'];
  onOpenLink: (url: string) => void;
}

/** Pretendard has no italic face and iOS does not synthesise one, so italics use a heavier weight. */
function getSpanVariant({isBold, isItalic}: ArticleSpan, blockVariant: TextProps['variant']) {
  if (blockVariant !== 'body') {
    return blockVariant;
  }
  if (isBold) {
    return 'strong';
  }
  return isItalic ? 'action' : 'body';
}

export function ArticleSpanText({span, variant, onOpenLink}: ArticleSpanTextProps) {
  const {text, url, isCode} = span;
  return (
    <Text
      variant={getSpanVariant(span, variant)}
      role={url ? 'link' : 'none'}
      color={url ? 'link' : undefined}
      onPress={url ? () => onOpenLink(url) : undefined}
      className={clsx(url && 'underline', isCode && 'bg-muted')}>
      {text}
    </Text>
  );
}
