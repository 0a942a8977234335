/** A labelled control inside a `Form`, with its hint and its fault. */

import { useId, type AllHTMLAttributes, type ReactElement } from 'react';
import { useFormContext, useFormState, type RegisterOptions } from 'react-hook-form';

interface Props extends Omit<AllHTMLAttributes<HTMLElement>, 'as'> {
  name: string;
  label: string;
  hint?: string;
  as?: 'input' | 'select' | 'textarea';
  /** For what the server cannot check. */
  rules?: RegisterOptions;
}

export function Field(props: Props): ReactElement {
  const { name, label, hint, as: Control = 'input', rules, ...attributes } = props;
  const id = useId();
  const { register } = useFormContext();
  const fault = useFormState().errors[name]?.message?.toString();
  const control = (
    <Control
      id={id}
      aria-invalid={fault !== undefined}
      aria-describedby={`${id}-fault ${id}-hint`}
      {...attributes}
      {...register(name, rules)}
    />
  );
  return (
    <div className="tight">
      {attributes.type === 'checkbox' ? (
        <label className="tick">
          {control}
          {label}
        </label>
      ) : (
        <>
          <label htmlFor={id}>{label}</label>
          {control}
        </>
      )}
      {fault && (
        <p id={`${id}-fault`} className="fault" role="alert">
          {fault}
        </p>
      )}
      {hint && (
        <p id={`${id}-hint`} className="hint">
          {hint}
        </p>
      )}
    </div>
  );
}
