import { screen, waitFor } from "@testing-library/react-native";
import type { ComponentType } from "react";
import type { ReactTestInstance } from "react-test-renderer";

import { FEATURE_ROUTES } from "@/app/navigation/feature-routes";
import { mockBusinessApi } from "@/test/mock-business";
import { renderScreen } from "@/test/render";

const bookingId = "booking-1";

/** The parameters of the routes that need more than `bookingId`. */
const PARAMS_BY_ROUTE: Record<string, object> = {
  Adjustment: { kind: "fuel" },
  ClosureDetail: { closureId: "closure-1" },
  CustomerDetail: { customerId: "customer-1" },
  EditClosure: { closureId: "closure-1" },
  FleetItemDetail: { fleetItemId: "fleet-item-1" },
  Refund: { paymentId: "payment-1" },
  SwapOut: { lineId: "line-1" },
  VoidPayment: { paymentId: "payment-1" },
  WaiverDetail: { waiverId: "waiver-1" },
};

const SCREENS = FEATURE_ROUTES.flatMap(({ tabs, screens, modals }) =>
  Object.entries({ ...tabs, ...screens, ...modals }),
) as [string, ComponentType<never>][];

function isControl({ type, props }: ReactTestInstance): boolean {
  return typeof type === "string" && Boolean(props.onClick ?? props.onChangeText);
}

/** VoiceOver treats an accessible view as a single element, and skips the controls inside it. */
function hasAccessibleAncestor({ parent }: ReactTestInstance): boolean {
  if (!parent) return false;
  return (
    (typeof parent.type === "string" && parent.props.accessible) || hasAccessibleAncestor(parent)
  );
}

function getLabel({ props }: ReactTestInstance): string | undefined {
  return props.accessibilityLabel ?? props["aria-label"];
}

beforeEach(mockBusinessApi);

test.each(SCREENS)(
  "%s renders with controls that a screen reader reaches",
  async (name, Screen) => {
    const params = { bookingId, ...PARAMS_BY_ROUTE[name] };
    const { queryClient } = await renderScreen(Screen, { params });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await waitFor(() => expect(screen.queryByLabelText("Loading")).toBeNull());

    const queries = queryClient.getQueryCache().getAll();
    expect(queries.filter(({ state }) => state.error).map(({ queryKey }) => queryKey)).toEqual([]);
    const controls = screen.UNSAFE_root.findAll(isControl);
    expect(controls.map(getLabel)).toEqual(controls.map(() => expect.stringMatching(/\S/)));
    expect(controls.length).toBeGreaterThan(0);
    expect(controls.filter(hasAccessibleAncestor).map(getLabel)).toEqual([]);
  },
);
