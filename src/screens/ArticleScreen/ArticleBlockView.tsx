import clsx from 'clsx';
import {View} from 'react-native';

import type {ArticleBlock} from '@/api/generated';
import {Divider} from '@/components/Divider';
import {Text} from '@/components/Text';

import {ArticleSpanText} from './ArticleSpanText';

const LIST_INDENT = 20;
const MAX_INDENTED_DEPTH = 4;

const KIND_STYLES = {
  heading: {variant: 'title', className: 'pt-6'},
  subheading: {variant: 'heading', className: 'pt-5'},
  paragraph: {variant: 'body', className: 'pt-3'},
  code: {variant: 'body', className: 'mt-3 rounded-lg bg-muted p-3'},
} as const;

interface ArticleBlockViewProps {
  block: ArticleBlock;
  onOpenLink: (url: string) => void;
}

export function ArticleBlockView({block, onOpenLink}: ArticleBlockViewProps) {
  if (block.kind === 'rule') {
    return (
      <View className="pb-3 pt-6">
        <Divider />
      </View>
    );
  }
  const {variant, className} = KIND_STYLES[block.kind];
  const indentDepth = Math.min(Math.max(block.listDepth - 1, 0), MAX_INDENTED_DEPTH);
  return (
    <View className={className} style={{marginLeft: indentDepth * LIST_INDENT}}>
      <View className={clsx('flex-row', block.isQuoted && 'border-l-4 border-link py-1 pl-4')}>
        {block.listDepth > 0 && (
          <Text
            aria-hidden={block.listMarker === '•'}
            className="min-w-6 pr-1.5"
            style={{fontVariant: ['tabular-nums']}}>
            {block.listMarker}
          </Text>
        )}
        <Text variant={variant} className="flex-1">
          {block.spans.map((span, index) => (
            <ArticleSpanText key={index} span={span} variant={variant} onOpenLink={onOpenLink} />
          ))}
        </Text>
      </View>
    </View>
  );
}
