.fleet-choice,
.selected-items {
  padding: 12px 16px 12px 12px;
}

.fleet-choice.is-selected {
  border-color: var(--primary);
  box-shadow: inset 0 0 0 1px var(--primary);
}

.fleet-choice:has(> :disabled) {
  opacity: 0.5;
  cursor: default;
}

.fleet-choice .fleet-icon {
  width: 60px;
  height: 60px;
}

.fleet-choice-price {
  color: var(--foreground);
  font-size: 0.9375rem;
}

.fleet-choice-mark {
  display: grid;
  flex: none;
  width: 26px;
  height: 26px;
  place-content: center;
  border: 1.5px solid var(--control-border);
  border-radius: 8px;
  color: transparent;
}

.is-selected > .fleet-choice-mark {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.type-filter {
  flex-wrap: nowrap;
  margin: -4px calc(-1 * var(--gutter));
  padding: 4px var(--gutter);
  overflow-x: auto;
  scrollbar-width: none;
}

.type-filter .chip {
  flex: none;
}

.duration-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(4rem, 1fr));
}

.slot-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
}

.slot-grid .chip {
  padding-inline: 4px;
  border-radius: var(--input-radius);
}

.date-picker {
  padding: 0 4px 6px;
}

.date-picker-header {
  gap: 0;
}

.date-picker-header > .button {
  margin: 0 auto 0 12px;
  color: inherit;
}

.date-picker-header [aria-expanded="true"] .icon {
  transform: scaleY(-1);
}

.date-grid {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  text-align: center;
}

.day {
  display: grid;
  height: 44px;
  place-items: center;
  border-radius: var(--input-radius);
  font-weight: 600;
}

.day > span {
  display: grid;
  width: 36px;
  height: 36px;
  place-items: center;
  border-radius: inherit;
}

.day.is-selected > span {
  background: var(--accent);
  color: var(--on-accent);
}

.day:has(> :disabled) {
  color: var(--control-border);
  font-weight: 400;
  text-decoration: line-through;
  cursor: default;
}

.alternative {
  padding: 0;
  border: 0;
  border-radius: var(--input-radius);
  background: none;
  text-align: start;
}

@media (hover: hover) {
  .fleet-choice:hover {
    border-color: var(--primary);
  }

  .day:not(.is-selected):hover > :enabled + span {
    background: var(--tint);
  }
}
