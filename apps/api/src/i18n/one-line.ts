// What people typed, inside a line of ours: its line breaks must not start
// lines that look like ours too.
export const oneLine = (text: string): string =>
  text.replace(/[\s\p{Cc}]+/gu, ' ');
