// A form checked by the contract's own schema. What the server still refuses
// appears beside its field, and nothing that she typed is lost.
import { zodResolver } from '@hookform/resolvers/zod';
import { inLanguage, Refused } from '@ohtli/contract';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { z } from 'zod';
import { failureText } from '../utils/failures';
import { useAppLanguage } from './useAppLanguage';

export function useCheckedForm<Typed extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  save: (values: Clean) => unknown
) {
  const { language } = useAppLanguage();
  const form = useForm<Typed, unknown, Clean>({
    defaultValues,
    resolver: zodResolver(schema, inLanguage(language)),
  });
  const saving = useRef(false);

  function flag(error: unknown) {
    const refused = Object.entries(
      (error instanceof Refused && error.body.fields) || {}
    );
    const ours = refused.filter(([field]) => field in form.getValues());
    for (const [field, message] of ours)
      form.setError(field as Path<Typed>, { message });
    if (ours.length === 0)
      form.setError('root', { message: failureText(error) });
  }

  // The return key and the button both submit, and only one of them at a time.
  async function submit() {
    if (saving.current) return;
    saving.current = true;
    await form
      .handleSubmit((values) => save(values))()
      .catch(flag);
    saving.current = false;
  }

  const { isDirty, isSubmitting, errors } = form.formState;
  return {
    ...form,
    submit,
    busy: isSubmitting,
    /** Leaving now would lose something that she typed. */
    unsaved: isDirty && !isSubmitting,
    failure: errors.root?.message,
  };
}
