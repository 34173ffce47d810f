// Her profile and emergency contacts.
import type { InputOf } from '@ohtli/contract';
import { queryOptions } from '@tanstack/react-query';
import { kept, queryCache } from './cache';
import { call } from './client';

export const profileQuery = queryOptions({
  ...kept,
  queryKey: ['profile'],
  queryFn: () => call('getProfile'),
});

export async function saveProfile(
  changes: InputOf<'saveProfile'>
): Promise<void> {
  const user = await call('saveProfile', changes);
  // A read begun before the save would bring the old profile back.
  await queryCache.cancelQueries(profileQuery);
  queryCache.setQueryData(profileQuery.queryKey, user);
}

export const contactsQuery = queryOptions({
  ...kept,
  queryKey: ['contacts'],
  queryFn: () => call('listContacts'),
});

export async function addContact(
  details: InputOf<'addContact'>
): Promise<void> {
  await call('addContact', details);
  await queryCache.invalidateQueries(contactsQuery);
}

export async function removeContact(id: string): Promise<void> {
  await call('removeContact', { id });
  await queryCache.invalidateQueries(contactsQuery);
}
