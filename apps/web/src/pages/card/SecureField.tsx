// One of the processor's fields, under our label and above our fault.
import type { PayPalCardFieldsIndividualField } from '@paypal/paypal-js/sdk-v5';
import { useEffect, useRef } from 'react';

interface Props {
  field: PayPalCardFieldsIndividualField;
  words: { label: string; fault: string };
  wrong: boolean;
}

export function SecureField({ field, words, wrong }: Props) {
  const slot = useRef<HTMLDivElement>(null);
  // A field can be rendered only once.
  const rendering = useRef<Promise<void>>(null);
  useEffect(() => {
    if (slot.current) rendering.current ??= field.render(slot.current);
  }, [field]);

  return (
    <fieldset className="min-w-0 flex-1">
      <legend className="mb-1 text-secondary font-semibold">
        {words.label}
      </legend>
      {/* A frame is opaque unless its colour scheme is its parent's. */}
      <div ref={slot} className="min-h-12 [color-scheme:light]" />
      {wrong && (
        <p role="alert" className="mt-1 text-secondary text-danger">
          {words.fault}
        </p>
      )}
    </fieldset>
  );
}
