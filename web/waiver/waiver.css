.section-title {
  margin-top: 4px;
}

.title-row .button-link {
  margin-block: -11px;
}

.date-parts {
  display: grid;
  grid-template-columns: 1fr 1fr 1.5fr;
  gap: 8px;
  margin-top: 2px;
}

.date-parts .field {
  gap: 4px;
}

.date-error {
  scroll-margin-bottom: 104px;
}

.agreement {
  display: grid;
  gap: 8px;
  font-size: 0.9375rem;
  line-height: 1.5;
}

.agreement h2 {
  font-weight: 700;
}

.agreement h2:not(:first-child) {
  margin-top: 8px;
}

.agreement p {
  color: var(--muted);
}

.agreement-bullet {
  display: list-item;
  margin-left: 1.25em;
}

/* Ink on white in both colour schemes, as in the PDF. */
.signature-pad {
  position: relative;
  height: 200px;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: #fff;
  color: #1a3c5e;
  scroll-margin-block: 112px;
}

.signature-pad[aria-invalid="true"] {
  border-color: var(--error);
}

.signature-pad canvas {
  position: absolute;
  width: 100%;
  height: 100%;
  cursor: crosshair;
}

.signature-line {
  position: absolute;
  inset: auto 20px 20px;
  padding-top: 8px;
  overflow: hidden;
  border-top: 1px solid #e1e4e8;
  color: #5b6673;
  font-size: 0.8125rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.id-photo {
  display: grid;
  aspect-ratio: 1.586;
  overflow: hidden;
  place-items: center;
  border: 1.5px dashed var(--control-border);
  border-radius: var(--input-radius);
  background: var(--background);
}

.id-photo:has([aria-invalid="true"]) {
  border-color: var(--error);
}

.id-photo.has-photo {
  place-items: end center;
  padding-bottom: 12px;
  border: 0;
  background: var(--tint);
}

.id-photo img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.id-photo-action {
  position: relative;
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding-inline: 16px;
  border-radius: 22px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 0.875rem;
  font-weight: 600;
}

.privacy-note {
  display: flex;
  gap: 8px;
  padding-inline: 4px;
}

.privacy-note .icon {
  width: 1.125rem;
  height: 1.125rem;
}

.signed-rider .icon {
  color: var(--success);
}
