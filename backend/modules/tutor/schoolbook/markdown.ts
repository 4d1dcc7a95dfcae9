// A Markdown parser would read 2*3*4 as emphasis and "4. " as a list. Here a mark counts only
// where it stands outside a word or a number.
const EMPHASIS =
  /(?<![\p{L}\p{N})*_])(\*{1,3}|_{1,3}|~~)(?![\s*_])([^\n]{0,500}?[^\s*_])\1(?![\p{L}\p{N}(*_])/gu;
const STRAY_BOLD = /(?<![\p{N})])\*\*(?!\p{N})|\*\*(?![\p{N}(])/gu;

export const stripMarkdown = (text: string) =>
  text
    .replace(/^ *(```\w*|[-*]{3,}|\|[-:| ]+\|) *$\n?/gm, '')
    .replace(/`{1,3}([^`\n]+)`{1,3}/g, '$1')
    .replace(/^ *(#{1,6}|>) +/gm, '')
    .replace(/^ *(\* +|- +(?=[\p{L}*]{2}))/gmu, '• ')
    .replace(/!?\[([^\]\n]{0,200})\]\(https?:[^)\s]+\)/g, '$1')
    .replace(EMPHASIS, '$2')
    .replace(EMPHASIS, '$2')
    .replace(STRAY_BOLD, '')
    .replace(/\\([*_#$%&{}])/g, '$1');
