import MarkdownIt from 'markdown-it';
import type { JSX } from 'react';

import classes from './ArticlePreview.module.css';
import { PhonePreview } from './PhonePreview';

// The app's parser and options. HTML in the source is escaped.
const parser = new MarkdownIt({ linkify: true });
parser.linkify.tlds(['com', 'edu', 'gov', 'info', 'io', 'net', 'org', 'us']);
const { rules } = parser.renderer;
// A preview's headings are not part of the page's outline, and its links do not open.
rules.heading_open = (tokens, index) =>
  `<p data-heading="${tokens[index]!.tag}">`;
rules.heading_close = () => '</p>';
rules.link_open = () => '<u>';
rules.link_close = () => '</u>';
// The page loads nothing from other hosts.
rules.image = () =>
  '<span data-image>Your picture appears here in the app</span>';

interface ArticlePreviewProps {
  overline: string;
  title: string;
  markdown: string;
  height?: number;
}

export function ArticlePreview({
  overline,
  title,
  markdown,
  height,
}: ArticlePreviewProps): JSX.Element {
  return (
    <PhonePreview height={height}>
      <div className={classes.overline}>{overline}</div>
      <div className={classes.title}>{title}</div>
      <div
        className={classes.body}
        dangerouslySetInnerHTML={{ __html: parser.render(markdown) }}
      />
    </PhonePreview>
  );
}
