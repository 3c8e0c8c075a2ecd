import {screen, userEvent} from '@testing-library/react-native';

import {
  createArticleBlock,
  createArticleDetail,
  createArticleHandlers,
} from '../../../dev/fakes/api/articleHandlers';
import {renderApp} from '../../../dev/testing/render';

const URL = 'https://example.org/assistance';
const ARTICLE = createArticleDetail({
  blocks: [
    createArticleBlock('heading', {text: 'Before you go'}),
    createArticleBlock(
      'paragraph',
      {text: 'Always', isItalic: true},
      {text: ' ask for '},
      {text: 'passenger ', url: URL},
      {text: 'assistance', url: URL, isBold: true},
    ),
  ],
});

function renderArticle(articleId = '1') {
  return renderApp({
    route: {name: 'Article', params: {articleId}},
    handlers: createArticleHandlers([ARTICLE]),
  });
}

test('a card in News opens its article', async () => {
  renderApp({
    route: {name: 'Tabs', params: {screen: 'News'}},
    handlers: createArticleHandlers([ARTICLE]),
  });

  await userEvent.press(
    await screen.findByRole('button', {name: 'Travelling by train. 4 January 2027'}),
  );

  expect(await screen.findByRole('heading', {name: 'Before you go'})).toBeOnTheScreen();
});

test('a link in a sentence opens its address', async () => {
  const {device} = renderArticle();

  await userEvent.press(await screen.findByRole('link', {name: 'assistance'}));

  expect(device.calls.openedUrls).toEqual([URL]);
});

test('each link is repeated as one full-size row', async () => {
  const {device} = renderArticle();

  await userEvent.press(await screen.findByRole('button', {name: 'passenger assistance'}));

  expect(device.calls.openedUrls).toEqual([URL]);
});

test('an unpublished article is reported as unavailable', async () => {
  renderArticle('2');

  expect(
    await screen.findByRole('heading', {name: 'This article isn’t available'}),
  ).toBeOnTheScreen();
});

test('italic text is set in the semibold face, since the font has no italic one', async () => {
  renderArticle();

  expect(await screen.findByText('Always')).toHaveProp(
    'className',
    expect.stringContaining('font-semibold'),
  );
});
