/**
 * Replaces what editors, web pages and Japanese input methods produce and YAML does not accept: CR
 * line endings, no-break spaces, and a full-width colon or space after a line's key or dash.
 */
export function normalizeStaffYaml(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00A0', ' ')
    .replace(/^( *-)\u3000/gm, '$1 ')
    .replace(/^( *(?:- +)?[a-z][A-Za-z]*)(?:：|:\u3000)/gm, '$1: ');
}
