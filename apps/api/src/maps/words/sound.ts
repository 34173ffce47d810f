// Spells a word as it sounds in Mexico, so "bertis" equals "vertiz".

const SAME_SOUND: [RegExp, string][] = [
  [/ch/g, 'C'],
  [/c(?=[eiy])|z/g, 's'],
  [/g(?=[eiy])/g, 'j'],
  [/[gh]u(?=[ao])|hu(?=[ei])/g, 'w'],
  [/qu?|c/g, 'k'],
  [/sh/g, 'x'],
  [/ph/g, 'f'],
  [/h/g, ''],
  [/ll|y/g, 'i'],
  [/v/g, 'b'],
  [/m(?=[bp])/g, 'n'],
  [/(\D)\1/g, '$1'],
];

export const soundOf = (word: string): string =>
  SAME_SOUND.reduce((text, [from, to]) => text.replace(from, to), word);
