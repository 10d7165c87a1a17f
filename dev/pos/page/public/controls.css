.field {
  display: grid;
  gap: 4px;

  label {
    color: var(--textMuted);
    font-size: 12px;
  }

  input,
  select,
  textarea {
    width: 100%;
    min-height: 44px;
    padding: 8px 12px;
    border: 0;
    border-radius: 14px;
    background: var(--control);
    color: inherit;
    font: inherit;
  }

  select {
    /* The arrow ignores padding. */
    border-right: 10px solid transparent;
  }

  textarea {
    font:
      12px/16px ui-monospace,
      monospace;
    resize: none;
    word-break: break-all;
  }
}

.fields .field {
  flex: 1 1 120px;
}

header .field {
  flex: 0 1 340px;
}

button {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  background: var(--selected);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;

  &.primary {
    background: var(--accent);
    color: var(--onAccent);
  }

  &.destructive {
    padding: 0 4px;
    background: none;
    color: var(--negative);
  }

  &:active,
  &:disabled {
    opacity: 0.6;
  }
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.chip {
  padding: 2px 8px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 12%, transparent);
  color: var(--textMuted);
  font-size: 12px;
  text-transform: capitalize;

  &.paid {
    color: var(--positive);
  }

  &.partial {
    color: var(--warning);
  }

  &.unpaid {
    color: var(--negative);
  }
}

.toast:not(:empty) {
  position: fixed;
  inset: auto 16px 16px;
  width: fit-content;
  margin: auto;
  padding: 12px 16px;
  border: 1px solid;
  border-radius: 14px;
  background: var(--surface);
  color: var(--positive);
  pointer-events: none;

  &[role='alert'] {
    color: var(--negative);
  }
}
