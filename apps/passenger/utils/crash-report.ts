// An error's message may quote a name, a phone or an address. Its kind and
// where it was thrown are enough to mend it.

export function withoutPersonalData(thrown: unknown): Error {
  const {
    name,
    message,
    stack = '',
  } = thrown instanceof Error ? thrown : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(name), {
    stack: [name, ...frames].join('\n'),
  });
}
