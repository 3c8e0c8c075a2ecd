import {useNavigation} from '@react-navigation/native';
import clsx from 'clsx';
import {View} from 'react-native';

import type {ArticleSummary} from '@/api/generated';

import {DescribedImage} from '../DescribedImage';
import {Illustration} from '../Illustration';
import {Pressable} from '../Pressable';
import {Text} from '../Text';
import {formatPublicationDate} from './formatPublicationDate';

interface ArticleCardProps {
  article: ArticleSummary;
  /** Shows the excerpt and the full-size picture. */
  isExpanded?: boolean;
  className?: string;
}

export function ArticleCard({article, isExpanded = false, className}: ArticleCardProps) {
  const navigation = useNavigation();
  const date = formatPublicationDate(article);
  const imageUrl = isExpanded ? article.imageUrl : article.thumbnailUrl;
  return (
    <Pressable
      role="button"
      label={`${article.title}. ${date}`}
      accessibilityHint={isExpanded ? article.excerpt : undefined}
      onPress={() => navigation.navigate('Article', {articleId: article.id})}
      className={clsx('gap-1', className)}>
      {imageUrl ? (
        <DescribedImage uri={imageUrl} description={null} />
      ) : (
        <View className="aspect-video items-center justify-center rounded-xl bg-tile-blue">
          <Illustration name="newspaper" size={72} />
        </View>
      )}
      <Text variant="heading" role="none" className="mt-2">
        {article.title}
      </Text>
      {isExpanded && article.excerpt !== '' && <Text>{article.excerpt}</Text>}
      <Text variant="small">{date}</Text>
    </Pressable>
  );
}
