.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.field-label {
  font-size: 0.875rem;
  font-weight: 600;
}

.field-input {
  width: 100%;
  min-height: 48px;
  padding: 8px 14px;
  border: 1px solid var(--control-border);
  border-radius: var(--input-radius);
  background: var(--surface);
}

.field-select {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  place-items: center end;
}

.field-select > * {
  grid-area: 1 / 1;
}

.field-select select {
  padding-right: 40px;
  text-overflow: ellipsis;
  appearance: none;
}

.field-select .icon {
  margin-right: 12px;
  color: var(--muted);
  pointer-events: none;
}

.field-input::placeholder {
  color: var(--muted);
}

.field-input:focus-visible {
  outline-offset: -1px;
}

.field-input[aria-invalid="true"] {
  border-color: var(--error);
  outline-color: var(--error);
}

.field-error {
  color: var(--error);
  font-size: 0.8125rem;
  font-weight: 500;
}

.field-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
