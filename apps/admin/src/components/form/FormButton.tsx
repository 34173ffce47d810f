// A button that opens the form in a dialog. With no fields, it just confirms.
import type { ConsoleName } from '@ohtli/contract/console';
import { useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { Popup } from '../Popup';
import { Press, type PressLook } from '../Press';
import { EndpointForm, type EndpointFormProps } from './EndpointForm';

interface FormButtonProps<Name extends ConsoleName>
  extends EndpointFormProps<Name>, PressLook {
  /** Each of these two is `label` unless given. */
  title?: string;
  submitLabel?: string;
  /** What will happen. */
  about?: string;
}

export function FormButton<Name extends ConsoleName>({
  look,
  icon,
  label,
  title = label,
  submitLabel = label,
  about,
  ...form
}: FormButtonProps<Name>) {
  const [isOpen, setOpen] = useState(false);
  const opener = useRef<HTMLButtonElement>(null);

  function close() {
    flushSync(() => setOpen(false));
    opener.current?.focus();
  }

  return (
    <>
      <Press ref={opener} look={look} icon={icon} onClick={() => setOpen(true)}>
        {label}
      </Press>
      {isOpen && (
        <Popup title={title} about={about} onClose={close}>
          <EndpointForm {...form} label={submitLabel} onClose={close} />
        </Popup>
      )}
    </>
  );
}
