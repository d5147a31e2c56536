import { compile } from 'html-to-text';
import type { Cell } from './headings';

const HTML_TAG =
  /<\/?(p|br|div|span|b|i|u|a|em|strong|[uo]l|li|h[1-6]|img|table|meta)(\s[^<>]*|\/)?>/i;
const HTML_ENTITY = /&(#\d+|#x[\da-f]+|[a-z]+);/i;
const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...[...HEADING_TAGS, 'td', 'th'].map(selector => ({ selector, format: 'block' })),
  ],
});

/** Web stores export HTML. Text with no known tag or entity, such as `<5 años>`, is unchanged. */
export function stripMarkup(cell: Cell): Cell {
  const hasMarkup = typeof cell === 'string' && (HTML_TAG.test(cell) || HTML_ENTITY.test(cell));
  if (!hasMarkup) {
    return cell;
  }
  // WooCommerce writes the line breaks of its HTML as a backslash and an n.
  return convertHtml(cell.replaceAll('\\n', '<br>'))
    .split('\n')
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}
