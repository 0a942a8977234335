/** How notes and comments are measured, so that the app's counter and the server always agree. */

export const NOTE_LIMIT = 280;
export const COMMENT_LIMIT = 500;

export function tidyText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Code points after NFC and trimming. */
export function textLength(text: string): number {
  return Array.from(tidyText(text)).length;
}
