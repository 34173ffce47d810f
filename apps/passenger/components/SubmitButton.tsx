// A form's button, under whatever went wrong that belongs to no field.
import { ActionButton } from './ActionButton';
import { FailureNotice } from './Notice';

interface Props {
  label: string;
  form: { submit: () => void; busy: boolean; failure?: string };
}

export function SubmitButton({ label, form }: Props) {
  return (
    <>
      <FailureNotice text={form.failure} />
      <ActionButton label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}
