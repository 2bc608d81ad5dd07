import type { AssistantMessageResponse, Proposal, ProposedFleetItem } from "@/lib/api/schema";

export function buildAssistantMessage(
  overrides: Partial<AssistantMessageResponse> = {},
): AssistantMessageResponse {
  return {
    id: "message-1",
    sequence: 2,
    role: "model",
    text: "Nothing is out right now.",
    bookings: [],
    proposal: null,
    proposalStatus: null,
    applied: false,
    createdAt: "2027-06-12T14:42:00Z",
    ...overrides,
  };
}

export function buildProposalMessage(proposal: Partial<Proposal>): AssistantMessageResponse {
  return buildAssistantMessage({
    text: "Here’s a draft.",
    proposalStatus: "pending",
    proposal: {
      currency: "USD",
      newFleetItems: [],
      fleetItemChanges: [],
      newZones: [],
      agreement: null,
      ...proposal,
    },
  });
}

export function buildProposedFleetItem(
  overrides: Partial<ProposedFleetItem> = {},
): ProposedFleetItem {
  return {
    name: "Paddleboard 1",
    type: "paddleboard",
    capacity: 1,
    standardVestCount: 1,
    hourlyPrice: "25.00",
    presets: [],
    status: "active",
    showOnline: true,
    ...overrides,
  };
}
