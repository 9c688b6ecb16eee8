import { render, screen } from '@testing-library/react-native';

import { ARTICLES } from '../../infrastructure/articles';
import { ArticleBody } from './ArticleBody';

// Only text inside a Text element counts: a browser forgives the rest, and a phone crashes on it.
const textOf = ({ type, children }) =>
  children
    .map((child) => (typeof child === 'string' ? (type === 'Text' ? child : '') : textOf(child)))
    .join('');

test.each(ARTICLES)('$id shows all of its words and none of its marks', ({ body }) => {
  render(<ArticleBody markdown={body} />);
  const words = body.replace(/^- /gm, '•').replace(/^## |\*\*|\n/gm, '');
  expect(textOf(screen.toJSON())).toBe(words);
});
