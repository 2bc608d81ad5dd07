.page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.page-header,
.page-content,
.action-bar {
  padding-inline: max(var(--gutter), (100% - var(--content-width)) / 2);
}

.page-header {
  padding-block: max(16px, env(safe-area-inset-top)) 16px;
  background: var(--header);
  color: var(--on-header);
}

.page-header h1 {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.01em;
}

.page-header p {
  min-height: 1.4em;
  color: var(--on-header-muted);
  font-size: 0.875rem;
}

.page-header .icon-button {
  border-radius: var(--input-radius);
  outline-color: var(--accent);
  background: var(--header-overlay);
  color: inherit;
}

.step-bar {
  display: flex;
  gap: 4px;
  margin-top: 12px;
}

.step-bar span {
  flex: 1;
  height: 4px;
  border-radius: 2px;
  background: var(--header-overlay);
  transition: background 0.2s;
}

.step-bar .is-reached {
  background: var(--accent);
}

.page-main,
.page-form {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.page-content {
  flex: 1;
  padding-block: 16px 24px;
}

.action-bar {
  position: sticky;
  z-index: 2;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding-block: 12px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.action-bar > .button {
  flex: 1 1 8rem;
  scroll-margin: 0;
}

.submit-error {
  width: 100%;
}

.message-state {
  align-items: center;
  padding: 32px 8px 16px;
  text-align: center;
}

.message-state h2 {
  font-size: 1.25rem;
  font-weight: 700;
}

.message-state > p {
  max-width: 26rem;
}

.message-state-badge {
  display: grid;
  width: 72px;
  height: 72px;
  place-items: center;
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone);
}

.message-state-badge .icon {
  width: 36px;
  height: 36px;
}

@media (min-width: 720px) {
  .page-header {
    padding-block: 24px 20px;
  }

  .page-header h1 {
    font-size: 1.5rem;
  }

  .page-content {
    padding-block: 24px 32px;
  }
}
