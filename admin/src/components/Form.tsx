/** A form whose rules are the server's: each fault that it names appears beside its field. */

import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { Problem } from './Notices';

interface Props<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  onSubmit(values: Values): Promise<void>;
  submitLabel: string;
  children: ReactNode;
}

/** The API lists faults as "name: must not be empty; domains/1: is not a domain". */
const BETWEEN_FAULTS = /; (?=[\w/]+: )/;
const FAULT = /^(\w+)(?:\/(\d+))?: (.+)$/s;

function showFaults<Values extends FieldValues>(form: UseFormReturn<Values>, error: Error): void {
  // Backwards, so that the first fault keeps the focus.
  for (const fault of error.message.split(BETWEEN_FAULTS).reverse()) {
    const [, field = '', index, rule] = FAULT.exec(fault) ?? [];
    if (field in form.getValues()) {
      const message = `${index ? `Entry ${Number(index) + 1}` : 'This'} ${rule}.`;
      form.setError(field as Path<Values>, { message }, { shouldFocus: true });
    } else {
      form.setError('root', { message: fault });
    }
  }
}

export function Form<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { form, onSubmit, submitLabel, children } = props;
  const { errors, isSubmitting } = form.formState;
  const submit = form.handleSubmit((values) =>
    onSubmit(values).catch((error: Error) => showFaults(form, error)),
  );
  return (
    <FormProvider {...form}>
      <form className="stack" noValidate onSubmit={submit}>
        {children}
        <Problem message={errors.root?.message} />
        <div>
          <button className="primary" disabled={isSubmitting}>
            {submitLabel}
          </button>
        </div>
      </form>
    </FormProvider>
  );
}
