form {
  display: grid;
  gap: 0.5rem;
  margin-top: 0.5rem;
}
form .button {
  margin-top: 0.25rem;
}
input {
  width: 100%;
  min-height: 3rem;
  padding-inline: 1rem;
  border: 1px solid var(--border-strong);
  border-radius: 0.75rem;
  background: var(--surface);
  color: var(--foreground);
  font: inherit;
  font-size: 1rem;
}
.code-input {
  font-size: 1.5rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.375rem;
  text-align: center;
}
input:has(+ .field-error) {
  border-color: var(--danger);
}
.field-error {
  color: var(--danger-text);
  font-size: 0.8125rem;
}
.button.danger {
  border-color: var(--danger);
  background: var(--danger);
  color: var(--on-danger);
}
.effects {
  display: grid;
  gap: 0.75rem;
}
.effects dt {
  font-weight: 700;
}
