// Strangers learn a person's first name and no more.

export const firstName = (name: string): string =>
  name.trim().split(/\s+/, 1).join('');
