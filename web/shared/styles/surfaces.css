.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--surface);
}

.card-compact {
  padding-block: 8px;
}

.tone-info {
  --tone: var(--info);
  --tone-tint: var(--info-tint);
}

.tone-success {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}

.tone-warning {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}

.tone-error {
  --tone: var(--error);
  --tone-tint: var(--error-tint);
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: var(--input-radius);
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.875rem;
}

.notice .button-link {
  display: flex;
  margin-bottom: -8px;
  color: inherit;
  text-decoration: underline;
}

.skeleton {
  border-radius: var(--card-radius);
  background: var(--tint);
  animation: pulse 0.8s ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

.fleet-icon {
  flex: none;
  width: 52px;
  height: 52px;
  padding: 7px;
  border-radius: var(--input-radius);
  background: var(--tint);
  color: var(--primary);
}

.fleet-icon svg {
  display: block;
}
