import type { ComponentChildren, TargetedSubmitEvent } from "preact";
import { useEffect, useLayoutEffect, useRef } from "preact/hooks";

import { IconButton } from "./button";
import { chevronLeftIcon } from "./icons";

type PageProps = {
  title: string;
  subtitle?: string;
  /** `number` starts at 1. When it changes, the page scrolls to the top and announces the step. */
  step?: { number: number; count: number };
  onBack?: () => void;
  children: ComponentChildren;
};

export function Page({ title, subtitle, step, onBack, children }: PageProps) {
  const subtitleRef = useRef<HTMLParagraphElement>(null);
  const stepNumber = step?.number;
  const previousStepNumberRef = useRef(stepNumber);

  useEffect(() => {
    document.title = subtitle ? `${subtitle} · ${title}` : title;
  }, [title, subtitle]);

  useLayoutEffect(() => {
    // The first step takes no focus, because an embedded page would take it from its host.
    if (
      previousStepNumberRef.current !== undefined &&
      previousStepNumberRef.current !== stepNumber
    ) {
      window.scrollTo(0, 0);
      subtitleRef.current?.focus({ preventScroll: true });
    }
    previousStepNumberRef.current = stepNumber;
  }, [stepNumber]);

  return (
    <div className="page">
      <header className="page-header">
        <div className="row">
          {onBack && <IconButton icon={chevronLeftIcon} label="Back" onClick={onBack} />}
          <div key="titles" className="grow">
            <h1>{title}</h1>
            <p ref={subtitleRef} tabIndex={-1}>
              {subtitle}
            </p>
          </div>
        </div>
        {step && <StepBar {...step} />}
      </header>
      <main className="page-main">{children}</main>
    </div>
  );
}

function StepBar({ number, count }: { number: number; count: number }) {
  return (
    <div className="step-bar" role="img" aria-label={`Step ${Math.min(number, count)} of ${count}`}>
      {Array.from({ length: count }, (_, index) => (
        <span key={index} className={index < number ? "is-reached" : undefined} />
      ))}
    </div>
  );
}

type PageContentProps = { children: ComponentChildren; actions?: ComponentChildren };

/** The scrolling content of a `Page`, with `actions` in a bar at the bottom. */
export function PageContent({ children, actions }: PageContentProps) {
  return (
    <>
      <div className="page-content stack">{children}</div>
      {actions && <div className="action-bar">{actions}</div>}
    </>
  );
}

/** `PageContent` in a form. Once `onSubmit` has settled, the first invalid field takes focus. */
export function PageForm({ onSubmit, ...content }: PageContentProps & { onSubmit: () => unknown }) {
  const isSubmittingRef = useRef(false);

  async function handleSubmit(event: TargetedSubmitEvent<HTMLFormElement>) {
    event.preventDefault();
    if (isSubmittingRef.current) return;
    const form = event.currentTarget;
    isSubmittingRef.current = true;
    try {
      await onSubmit();
    } finally {
      isSubmittingRef.current = false;
    }
    requestAnimationFrame(() => form.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus());
  }

  return (
    <form className="page-form" noValidate onSubmit={handleSubmit}>
      <PageContent {...content} />
    </form>
  );
}
