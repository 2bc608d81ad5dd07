.summary-time {
  font-size: 0.9375rem;
}

.amounts {
  display: grid;
  gap: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  font-size: 0.9375rem;
}

.amounts > div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
}

.amounts > :not(.amount-total, .amount-due) dt {
  color: var(--muted);
}

.amounts dd,
.countdown {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.amount-total {
  font-weight: 600;
}

.amount-total dd {
  font-size: 1.25rem;
  font-weight: 700;
}

.amount-due {
  margin-inline: -8px;
  padding: 10px 8px;
  border-radius: 10px;
  background: var(--warning-tint);
  font-weight: 600;
}

.terms {
  font-size: 0.875rem;
  white-space: pre-line;
}
