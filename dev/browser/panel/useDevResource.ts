// Reads and drives the dev server's controls.
import { useEffect, useState } from 'react';
import { SERVER_URL } from '../server-url';

const POLL_MS = 700;

export function useDevResource<Data>(path: string): Data | undefined {
  const [data, setData] = useState<Data>();
  useEffect(() => {
    const read = () =>
      fetch(`${SERVER_URL}/dev${path}`)
        .then((response) => response.json())
        .then(
          (reply: { data: Data }) => setData(reply.data),
          () => setData(undefined)
        );
    void read();
    const polling = setInterval(read, POLL_MS);
    return () => clearInterval(polling);
  }, [path]);
  return data;
}

export const command = (path: string, body: object) =>
  fetch(`${SERVER_URL}/dev${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
