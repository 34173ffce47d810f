// The latest text messages, to any phone.
import { useDevResource } from './useDevResource';

const SHOWN = 10;

const withLinks = (text: string) =>
  text.split(/(https?:\/\/\S+)/).map((part, index) =>
    index % 2 ? (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    ) : (
      part
    )
  );

export function TextInbox() {
  const messages = useDevResource<{ to: string; text: string }[]>('/sms') ?? [];
  return (
    <section>
      <h2>SMS inbox</h2>
      <ul>
        {messages.length === 0 && (
          <li>
            <small>Sign-in codes arrive here.</small>
          </li>
        )}
        {messages.slice(0, SHOWN).map(({ to, text }, index) => (
          <li key={messages.length - index}>
            <small>{to}</small>
            <p>{withLinks(text)}</p>
          </li>
        ))}
      </ul>
    </section>
  );
}
