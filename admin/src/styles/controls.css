/* Buttons, fields and the dialog. */

button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: var(--size-touch);
  padding: 0 var(--space-section);
  border: 1px solid var(--strongLine);
  border-radius: var(--radius-compact);
  background: transparent;
  color: var(--ink);
  font: var(--font-strong);
  text-decoration: none;
  cursor: pointer;
}

:is(button, .button):hover {
  border-color: var(--quietInk);
}

:is(button, .button):active {
  scale: 0.97;
}

:is(button, .button).primary {
  padding: 0 24px;
  border-color: var(--accent);
  border-radius: var(--radius-pill);
  background: var(--accent);
  color: var(--page);
}

button.danger {
  color: var(--bad);
}

button:is(:disabled, [aria-disabled='true']) {
  opacity: 0.5;
  cursor: default;
}

input:not([type='checkbox']),
select,
textarea {
  width: 100%;
  min-height: var(--size-field);
  padding: var(--space-row);
  border: 1px solid var(--strongLine);
  border-radius: var(--radius-card);
  background: var(--sheet);
  color: var(--ink);
  font: var(--font-field);
  resize: vertical;
}

/* Two gradients draw the arrow, since the browser's own ignores the padding. */
select {
  padding-right: 36px;
  appearance: none;
  background-image:
    linear-gradient(45deg, transparent 50%, var(--softInk) 50%),
    linear-gradient(-45deg, transparent 50%, var(--softInk) 50%);
  background-position:
    right 21px center,
    right 16px center;
  background-size: 5px 5px;
  background-repeat: no-repeat;
}

input[readonly] {
  border-style: dashed;
  color: var(--softInk);
}

:is(input, select, textarea)[aria-invalid='true'] {
  border-color: var(--bad);
}

:is(input:not([type='checkbox']), select, textarea):focus-visible {
  outline-offset: -1px;
}

.tick {
  display: flex;
  align-items: center;
  gap: var(--space-label);
  min-height: var(--size-touch);
  cursor: pointer;
}

.tick input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--accent);
}

dialog {
  width: min(28rem, 100% - 2 * var(--space-margin));
  padding: 24px;
  border: 1px solid var(--strongLine);
  border-radius: var(--radius-sheet);
  background: var(--sheet);
  color: var(--ink);
}

dialog::backdrop {
  background: var(--scrim);
}
