// Where confirmations appear.
import { useNotices } from '../store/notices';

export function NoticeStack() {
  const { notices } = useNotices();
  return (
    <div
      role="status"
      className="pointer-events-none fixed bottom-6 right-6 z-20 space-y-2"
    >
      {notices.map(({ id, text }) => (
        <p
          key={id}
          className="always-dark rounded-control border-l-4 border-brand bg-well px-4 py-3 font-semibold text-ink shadow-soft"
        >
          {text}
        </p>
      ))}
    </div>
  );
}
