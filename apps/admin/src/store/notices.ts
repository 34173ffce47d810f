// Short confirmations that show for a moment.
import { create } from 'zustand';

const SHOWN_MS = 4000;
let count = 0;

export const useNotices = create(() => ({
  notices: [] as { id: number; text: string }[],
}));

export function announce(text: string): void {
  const notice = { id: ++count, text };
  useNotices.setState(({ notices }) => ({ notices: [...notices, notice] }));
  setTimeout(() => {
    useNotices.setState(({ notices }) => ({ notices: notices.slice(1) }));
  }, SHOWN_MS);
}
