import type { MimeNode } from '@zone-eu/mailsplit';
import { compile } from 'html-to-text';
import libmime from 'libmime';
import { decodeText } from './decodeText';
import type { MimeLeaf } from './splitMessage';

export const convertHtmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'title', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    ...['tr', 'td', 'th'].map(selector => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map(selector => ({
      selector,
      options: { uppercase: false },
    })),
  ],
});

async function readLeafText({ node, mime, content }: MimeLeaf) {
  const text = await decodeText(content, node.charset || null);
  if (mime === 'text/html') {
    return convertHtmlToText(text).trim();
  }
  return (node.flowed ? libmime.decodeFlowed(text, node.delSp) : text).trim();
}

/** The ancestor of `node`, or `node` itself, that is one choice of a multipart/alternative. */
function findAlternative(node: MimeNode): MimeNode | null {
  if (!node.parentNode) {
    return null;
  }
  return node.parentNode.multipart === 'alternative'
    ? node
    : findAlternative(node.parentNode);
}

/** Joins the text bodies as plain text. Of each set of alternatives it takes the first that isn't empty. */
export async function readBodyText(bodies: MimeLeaf[]): Promise<string> {
  const texts: string[] = [];
  const chosenAlternatives: MimeNode[] = [];
  for (const body of bodies) {
    const alternative = findAlternative(body.node);
    const hasChosenSibling = chosenAlternatives.some(
      chosen =>
        chosen !== alternative && chosen.parentNode === alternative?.parentNode,
    );
    const text = hasChosenSibling ? '' : await readLeafText(body);
    if (text) {
      texts.push(text);
      chosenAlternatives.push(...(alternative ? [alternative] : []));
    }
  }
  return texts.join('\n\n').replace(/\r\n?/g, '\n');
}
