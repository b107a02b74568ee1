import { compile } from 'html-to-text';

const MAX_HTML_LENGTH = 500_000;
// The converter recurses, so unlimited nesting would overflow the stack.
const MAX_ELEMENT_DEPTH = 200;

const TAG = /<\/?[a-z][^<>]*>/i;
const BLOCK_ELEMENTS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'dd', 'dt', 'td', 'th'];
const SKIPPED_ELEMENTS = ['audio', 'figcaption', 'form', 'hr', 'iframe', 'img', 'svg', 'video'];

const convertToText = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_ELEMENT_DEPTH },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...BLOCK_ELEMENTS.map((selector) => ({ selector, format: 'block' })),
    ...SKIPPED_ELEMENTS.map((selector) => ({ selector, format: 'skip' })),
  ],
});

const convertToImageUrls = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_ELEMENT_DEPTH },
  baseElements: { selectors: ['img[src]'], returnDomByDefault: false },
  formatters: {
    source(element, _walk, builder) {
      builder.addLiteral(element.attribs.src);
      builder.addLineBreak();
    },
  },
  selectors: [
    { selector: 'img', format: 'source' },
    // Tracking pixels and WordPress emoji.
    { selector: 'img[width="1"]', format: 'skip' },
    { selector: 'img.wp-smiley', format: 'skip' },
  ],
});

/** The plain paragraphs of `html`. In text without any tag, each line is a paragraph. */
export function extractParagraphs(html = ''): string[] {
  const source = html.slice(0, MAX_HTML_LENGTH);
  return convertToText(TAG.test(source) ? source : source.replaceAll('\n', '<br>'))
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** The `src` of each picture in `html`, as written. */
export function extractImageUrls(html = ''): string[] {
  return convertToImageUrls(html.slice(0, MAX_HTML_LENGTH)).split('\n').filter(Boolean);
}
