import {View} from 'react-native';

import type {ArticleDetail} from '@/api/generated';
import {DescribedImage} from '@/components/DescribedImage';
import {MenuRow} from '@/components/MenuRow';
import {ScreenTitle} from '@/components/ScreenTitle';
import {SectionBand} from '@/components/SectionBand';
import {Text} from '@/components/Text';
import {formatPublicationDate} from '@/components/articles/formatPublicationDate';
import {useLinks} from '@/hooks/useLinks';

import {ArticleBlockView} from './ArticleBlockView';
import {collectLinks} from './collectLinks';

export function ArticleContent({article}: {article: ArticleDetail}) {
  const {openUrl} = useLinks();
  const links = collectLinks(article.blocks);

  return (
    <>
      <View className="px-5 pb-6">
        <ScreenTitle variant="display">{article.title}</ScreenTitle>
        <Text variant="small" className="mt-1">
          {formatPublicationDate(article)}
        </Text>
        {article.imageUrl && (
          <DescribedImage
            uri={article.imageUrl}
            description={article.imageDescription}
            className="mb-2 mt-4"
          />
        )}
        {article.blocks.map((block, index) => (
          <ArticleBlockView key={index} block={block} onOpenLink={openUrl} />
        ))}
      </View>
      {/* A link inside a sentence is too small a target for many thumbs, switches and readers. */}
      {links.length > 0 && (
        <>
          <SectionBand />
          <Text variant="heading" className="px-5 pt-5">
            Links in this article
          </Text>
          {links.map(({url, label}) => (
            <MenuRow
              key={url}
              icon={/^mailto:/i.test(url) ? 'email-outline' : 'open-in-new'}
              label={label}
              onPress={() => openUrl(url)}
            />
          ))}
        </>
      )}
    </>
  );
}
