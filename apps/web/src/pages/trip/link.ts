// The link that this page was opened with, and what it may ask the server.
import { askServer } from '../../ask-server';

// A chat may leave a full stop or a bracket on the end of an address.
export const token = /^\/[^/]+\/([\w-]+)/.exec(location.pathname)?.[1] ?? '-';

export const fetchTrip = () =>
  askServer<'getSharedTrip'>('get', '/shared/:token')({ token });

export const fetchLastStreet = () =>
  askServer<'getLastStreet'>('get', '/shared/:token/last-street')({ token });

export const sendQuestion = () =>
  askServer<'askIfAllIsWell'>('post', '/shared/:token/question')({ token });

export const sendAlert = () =>
  askServer<'alertOperator'>('post', '/shared/:token/alert')({ token });
