import { useId, type ReactNode } from 'react';

import type { Action } from '../server/actions';
import { useBranch } from './branchContext';

interface CardProps {
  title: string;
  children: ReactNode;
}

export function Card({ title, children }: CardProps) {
  return (
    <section className="card column" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Field({ label, children }: { label: string; children(id: string): ReactNode }) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children(id)}
    </div>
  );
}

interface InputProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function AmountField({ label, value, onChange }: InputProps) {
  const { branch } = useBranch();
  return (
    <Field label={label}>
      {(id) => (
        <input
          id={id}
          inputMode="decimal"
          autoComplete="off"
          placeholder={branch.currency}
          value={value}
          onChange={(event) => onChange(event.target.value)}
        />
      )}
    </Field>
  );
}

export function SelectField({
  label,
  value,
  onChange,
  options,
}: InputProps & { options: readonly { id: string; name: string }[] }) {
  return (
    <Field label={label}>
      {(id) => (
        <select id={id} value={value} onChange={(event) => onChange(event.target.value)}>
          {options.map((option) => (
            <option key={option.id} value={option.id}>
              {option.name}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

/** Enter in a field presses the form's first button. */
export function FormCard({ title, children }: CardProps) {
  return (
    <Card title={title}>
      <form className="fields" onSubmit={(event) => event.preventDefault()}>
        {children}
      </form>
    </Card>
  );
}

interface ButtonProps {
  action: Action;
  variant?: 'primary' | 'destructive';
  /** Completes the accessible name of a button that repeats in a list. */
  subject?: string;
  children: string;
}

export function Button({ action, variant, subject, children }: ButtonProps) {
  const { isPending, sendAction } = useBranch();
  return (
    <button
      className={variant}
      aria-label={subject && `${children} ${subject}`}
      disabled={isPending}
      onClick={() => sendAction(action)}
    >
      {children}
    </button>
  );
}
