// Her name and e-mail, as a form.
import { nameField, profileChanges } from '@ohtli/contract';
import { useQuery } from '@tanstack/react-query';
import { profileQuery, saveProfile } from '../api/account';
import { useCheckedForm } from './useCheckedForm';

const identity = profileChanges
  .pick({ email: true })
  .extend({ name: nameField });

export function useProfileForm(onSaved?: () => void) {
  const { name = '', email } = useQuery(profileQuery).data ?? {};
  return useCheckedForm(identity, { name, email: email ?? '' }, (changes) =>
    saveProfile(changes).then(onSaved)
  );
}
