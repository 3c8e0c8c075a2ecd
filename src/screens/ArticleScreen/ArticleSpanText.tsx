import clsx from 'clsx';

import type {ArticleSpan} from '@/api/generated';
import {Text, type TextProps} from '@/components/Text';

interface ArticleSpanTextProps {
  span: ArticleSpan;
  variant: TextProps['variant'];
  onOpenLink: (url: string) => void;
}

export function ArticleSpanText({span, variant, onOpenLink}: ArticleSpanTextProps) {
  const {text, url, isBold, isItalic, isCode} = span;
  return (
    <Text
      variant={isBold && variant === 'body' ? 'strong' : variant}
      role={url ? 'link' : 'none'}
      color={url ? 'link' : undefined}
      onPress={url ? () => onOpenLink(url) : undefined}
      className={clsx(url && 'underline', isItalic && 'italic', isCode && 'bg-muted')}>
      {text}
    </Text>
  );
}
