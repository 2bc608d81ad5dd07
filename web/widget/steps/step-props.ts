import type { ComponentChildren } from "preact";

import type { FleetItem, WidgetConfig } from "../api";
import type { Draft, UpdateDraft } from "../draft";

export type StepProps = {
  config: WidgetConfig;
  fleetItems: FleetItem[];
  selectedItems: FleetItem[];
  draft: Draft & { date: string };
  updateDraft: UpdateDraft;
  goToStep: (step: Draft["step"], changes?: Partial<Draft>) => void;
  /** Says why the customer was sent to this step. */
  notice: ComponentChildren;
  /** Call when the server no longer offers something that the draft names. */
  onCatalogChange: () => void;
};
