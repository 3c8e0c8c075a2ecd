import {summarizeNotes} from './summarizeNotes';

test('a negation stays on the line of the word that it negates', () => {
  expect(summarizeNotes('Step-free, no toilet')).toBe('Step-free, no\u00a0toilet');
});

test('cut notes say that there is more', () => {
  const notes = `${'Level paths, '.repeat(6)}with no accessible toilet`;

  expect(summarizeNotes(notes)).toMatch(/Level paths, with… Open to read the rest$/);
});
