.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.narrow-column {
  align-self: center;
  width: min(100%, 480px);
}

.text-lines {
  display: flex;
  flex-direction: column;
  line-height: 1.35;
}

.section-heading {
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  row-gap: 0;
}

.action-summary {
  display: flex;
  flex-direction: column;
  min-width: 7.5rem;
  line-height: 1.25;
}

.action-summary strong {
  font-size: 1.25rem;
  font-weight: 700;
}

.delivery-fields {
  padding-bottom: 8px;
}

.nearest-times {
  scroll-margin-block: 120px;
}

.business-contact {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: 16px;
  font-size: 0.875rem;
  font-style: normal;
  text-align: center;
}

.business-contact span {
  width: 100%;
  white-space: pre-line;
}

.business-contact a {
  padding-block: 12px;
}

/* The frame takes the height of its content, so no height may depend on the viewport. */
.is-embedded .page {
  position: relative;
  min-height: 420px;
}

.is-embedded .page::after {
  content: "";
  position: absolute;
  z-index: 3;
  inset: 0;
  border: 1px solid var(--frame-border);
  border-radius: var(--card-radius);
  pointer-events: none;
}

/* The frame does not scroll; the embed script reports how much of it is below the fold. */
.is-embedded .action-bar {
  bottom: min(var(--hidden-height, 0px), 100vh - 280px);
}

@media (min-width: 720px) {
  :root {
    --content-width: 880px;
    --gutter: 24px;
  }

  .columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    column-gap: 20px;
  }

  .action-bar {
    justify-content: flex-end;
    column-gap: 20px;
  }

  .action-summary {
    flex: 1;
  }

  .action-bar > .button {
    flex: 0 0 calc(50% - 10px);
  }
}
