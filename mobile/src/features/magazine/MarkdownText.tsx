export { RenderedMarkdown as MarkdownText } from './RenderedMarkdown';
