// State that lives in the address, so a link or the back button restores it.
import { useParams, useSearchParams } from 'react-router';

export const useRouteId = (): { id: string } => ({ id: useParams().id ?? '' });

export function useAddressText(name: string) {
  const [params, setParams] = useSearchParams();
  const change = (value: string) => {
    const changed = new URLSearchParams(location.search);
    if (value) changed.set(name, value);
    else changed.delete(name);
    setParams(changed, { replace: true });
  };
  return [params.get(name) ?? '', change] as const;
}

/** The first choice, unless the address names another. */
export function useAddressChoice<const Choice extends string>(
  name: string,
  choices: readonly [Choice, ...Choice[]]
) {
  const [text, choose] = useAddressText(name);
  const chosen = choices.find((choice) => choice === text) ?? choices[0];
  return { choices, chosen, choose };
}
