// The console's one form. It checks its fields by an endpoint's own rules,
// sends them there, and shows a refusal beside the field at fault.
import { zodResolver } from '@hookform/resolvers/zod';
import {
  inLanguage,
  Refused,
  type Endpoint,
  type InputOf,
  type ReplyOf,
} from '@ohtli/contract';
import { consoleEndpoints, type ConsoleName } from '@ohtli/contract/console';
import type { ReactNode } from 'react';
import { FormProvider, useForm, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { failureText, replies } from '../../api/server';
import { ask } from '../../hooks/useReply';
import { announce } from '../../store/notices';
import { useOperatorSession } from '../../store/session';
import { Callout } from '../Callout';
import { Press } from '../Press';

export interface EndpointFormProps<Name extends ConsoleName> {
  endpoint: Name;
  /** What the fields start with, and whatever is sent without being shown. */
  values?: Partial<InputOf<Name>>;
  /** Of the button that sends it. */
  label: string;
  destructive?: boolean;
  /** Left out, a notice says that it was saved. */
  onDone?: (reply: ReplyOf<Name>) => void;
  /** Adds a Cancel button, and is also called once the form is done. */
  onClose?: () => void;
  children?: ReactNode;
}

export function EndpointForm<Name extends ConsoleName>(
  props: EndpointFormProps<Name>
) {
  const { t } = useTranslation();
  const { language } = useOperatorSession();
  const { onClose, onDone = () => announce(t('common.saved')) } = props;
  const { input }: Endpoint = consoleEndpoints[props.endpoint];
  const form = useForm<FieldValues>({
    defaultValues: props.values as FieldValues,
    resolver: zodResolver(input, inLanguage(language), { raw: true }),
  });
  const { errors, isSubmitting } = form.formState;

  function showFailure(error: unknown, shown: HTMLFormControlsCollection) {
    const blamed = Object.entries(
      (error instanceof Refused && error.body.fields) || {}
    ).filter(([name]) => shown.namedItem(name));
    for (const [name, message] of blamed)
      form.setError(name, { message }, { shouldFocus: true });
    if (blamed.length === 0)
      form.setError('root', { message: failureText(error) });
  }

  const send = form.handleSubmit(async (values, event) => {
    try {
      const reply = await ask(props.endpoint, values as InputOf<Name>);
      form.reset(values);
      onDone(reply);
      onClose?.();
    } catch (error) {
      showFailure(error, (event?.target as HTMLFormElement).elements);
    }
    // Also after a refusal, which often means that the page is out of date.
    void replies.invalidateQueries();
  });

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={send} className="space-y-4">
        {props.children}
        {errors.root && <Callout kind="fault">{errors.root.message}</Callout>}
        <footer className="flex justify-end gap-2 pt-1">
          {onClose && <Press onClick={onClose}>{t('common.cancel')}</Press>}
          <Press
            type="submit"
            look={props.destructive ? 'danger' : 'primary'}
            busy={isSubmitting}
          >
            {props.label}
          </Press>
        </footer>
      </form>
    </FormProvider>
  );
}
