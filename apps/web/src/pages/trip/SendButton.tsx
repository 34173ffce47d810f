// Sends one of a watcher's fixed messages, and shows a refusal beside itself.
import type { SharedTrip } from '@ohtli/contract';
import { useActionState, type ComponentProps } from 'react';
import type { Outcome } from '../../ask-server';
import { ActionButton } from '../../components/ActionButton';
import type { WatchNews } from './watch-state';

interface Props extends ComponentProps<typeof ActionButton> {
  send: () => Promise<Outcome<SharedTrip>>;
  tell: (news: WatchNews) => void;
}

export function SendButton({ send, tell, ...button }: Props) {
  const [fault, submit, busy] = useActionState(async () => {
    const { data, error } = await send();
    if (data) tell({ type: 'shared', shared: data });
    return error?.message;
  }, undefined);

  return (
    <form action={submit}>
      <ActionButton type="submit" busy={busy} {...button} />
      {fault && !busy && (
        <p role="alert" className="mt-1 text-center text-secondary text-danger">
          {fault}
        </p>
      )}
    </form>
  );
}
