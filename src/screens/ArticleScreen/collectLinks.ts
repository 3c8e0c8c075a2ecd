import type {ArticleBlock} from '@/api/generated';

interface ArticleLink {
  url: string;
  label: string;
}

/** Each distinct link, labelled by the text of its first occurrence. */
export function collectLinks(blocks: ArticleBlock[]): ArticleLink[] {
  const linksByUrl = new Map<string, ArticleLink>();
  for (const {spans} of blocks) {
    let openLink: ArticleLink | undefined;
    for (const {url, text} of spans) {
      if (openLink?.url === url) {
        openLink.label += text;
      } else if (url && !linksByUrl.has(url)) {
        openLink = {url, label: text};
        linksByUrl.set(url, openLink);
      } else {
        openLink = undefined;
      }
    }
  }
  return [...linksByUrl.values()];
}
