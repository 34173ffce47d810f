// Keeps followed trips current. The feed is open only while there is one to
// follow and she is looking, so that the server knows when to text her instead.
import type { ServerEvent } from '@ohtli/contract';
import { focusManager } from '@tanstack/react-query';
import type { FeedConnection } from '../services/live-feed';
import { noteServerTime, useConnection } from '../store/connection';
import { currentLanguage } from '../store/language';
import { notePosition } from '../store/positions';
import { useToken } from '../store/session';
import { forgetAccount, outside } from './client';
import { keepTrip } from './trips';

/** How many parts of the app follow each trip. */
const followers = new Map<string, number>();
let connection: FeedConnection | undefined;

function onEvent(event: ServerEvent): void {
  switch (event.type) {
    case 'ready':
      useConnection.setState({ feedDown: false, reachable: true });
      // The server answers each with the trip as it is now.
      for (const tripId of followers.keys())
        connection?.send({ type: 'subscribe', tripId });
      break;
    case 'trip':
      keepTrip(event.trip);
      break;
    case 'position':
      notePosition(event.position);
      break;
    case 'pong':
      noteServerTime(event.now);
      break;
  }
}

function openOrClose(): void {
  const { token } = useToken.getState();
  if (token && followers.size > 0 && focusManager.isFocused()) {
    connection ??= outside().feed.open({
      token,
      language: currentLanguage(),
      onEvent,
      onDrop: () => useConnection.setState({ feedDown: true }),
      onRejected: () => void forgetAccount(),
    });
  } else {
    connection?.close();
    connection = undefined;
    useConnection.setState({ feedDown: false });
  }
}

useToken.subscribe(openOrClose);
focusManager.subscribe(openOrClose);

/** Follows a trip until the returned function is called. */
export function followTrip(tripId: string): () => void {
  const before = followers.get(tripId) ?? 0;
  followers.set(tripId, before + 1);
  if (before === 0) connection?.send({ type: 'subscribe', tripId });
  openOrClose();

  return () => {
    const left = (followers.get(tripId) ?? 1) - 1;
    if (left > 0) return void followers.set(tripId, left);
    followers.delete(tripId);
    connection?.send({ type: 'unsubscribe', tripId });
    openOrClose();
  };
}
