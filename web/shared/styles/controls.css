.button,
.icon-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  border: 1px solid transparent;
  background: none;
  cursor: pointer;
  transition:
    opacity 0.1s,
    transform 0.1s;
}

.button {
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border-radius: var(--button-radius);
  font-weight: 600;
  text-decoration: none;
}

.button-primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button-secondary {
  border-color: var(--primary);
  background: var(--surface);
  color: var(--primary);
}

.button-link {
  flex: none;
  gap: 4px;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border-radius: 8px;
  color: var(--info);
  font-size: 0.875rem;
}

.icon-button {
  flex: none;
  width: 44px;
  height: 44px;
  padding: 0;
  border-radius: 50%;
  color: var(--primary);
}

.icon-button .icon {
  width: 24px;
  height: 24px;
}

:is(.button, .icon-button, .choice):active {
  opacity: 0.8;
  transform: scale(0.98);
}

:is(.button, .icon-button):is(:disabled, [aria-disabled="true"]) {
  opacity: 0.4;
  cursor: default;
}

.spinner {
  flex: none;
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

/* A label drawn as the control; its transparent input covers it and takes focus and clicks. */
.choice {
  position: relative;
  cursor: pointer;
  transition:
    background 0.1s,
    border-color 0.1s,
    transform 0.1s;
}

.choice > input {
  position: absolute;
  z-index: 1;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: inherit;
}

.choice:has(> :focus-visible) {
  outline: 2px solid var(--info);
  outline-offset: 2px;
}

.chip-group {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip-group > .field-error {
  grid-column: 1 / -1;
  width: 100%;
}

.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  padding: 4px 14px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 600;
}

.chip:has(.chip-detail) {
  flex-direction: column;
  min-height: 52px;
  padding-inline: 4px;
  border-radius: var(--input-radius);
  line-height: 1.25;
  text-align: center;
}

.chip-detail {
  font-size: 0.8125rem;
  font-weight: 400;
}

.chip.is-selected {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.toggle-row {
  min-height: 44px;
  font-size: 0.9375rem;
  cursor: pointer;
}

.checkbox {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--primary);
  cursor: pointer;
}

.switch {
  flex: none;
  width: 48px;
  height: 28px;
  padding: 3px;
  border-radius: 14px;
  background: var(--control-border);
  cursor: pointer;
  transition: background 0.15s;
  appearance: none;
}

.switch::before {
  content: "";
  display: block;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: var(--on-header);
  transition: transform 0.15s;
}

.switch:checked {
  background: var(--primary);
}

.switch:checked::before {
  transform: translateX(20px);
}

.stepper {
  gap: 4px;
}

.stepper .icon-button {
  border-color: var(--primary);
}

.stepper output {
  min-width: 2rem;
  font-size: 1.125rem;
  font-weight: 700;
  text-align: center;
}

@media (hover: hover) {
  .button-primary:enabled:hover {
    opacity: 0.92;
  }

  .button-link:hover {
    text-decoration: underline;
  }

  .chip:hover {
    border-color: var(--primary);
  }
}

@media (forced-colors: active) {
  .choice.is-selected {
    outline: 3px solid Highlight;
  }

  .switch {
    appearance: auto;
  }
}
