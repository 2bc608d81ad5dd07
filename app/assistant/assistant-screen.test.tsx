import { screen } from "@testing-library/react-native";

import {
  buildAssistantMessage,
  buildProposalMessage,
  buildProposedFleetItem,
} from "@/test/factories/assistant";
import { apiError, mockApi, networkFailure } from "@/test/mock-api";
import { renderScreen } from "@/test/render";

import { AssistantScreen } from "./assistant-screen";

const PROPOSAL_MESSAGE = buildProposalMessage({ newFleetItems: [buildProposedFleetItem()] });

const findButton = (name: string | RegExp) => screen.findByRole("button", { name });

beforeEach(() => {
  mockApi.GET("/fleet-items", []);
  mockApi.GET("/assistant/messages", []);
});

describe("conversation", () => {
  it("sends a typed message and shows it with the reply", async () => {
    const sendMessage = mockApi.POST("/assistant/messages", buildAssistantMessage());
    const { user } = await renderScreen(AssistantScreen);
    await screen.findByText("How can I help?");

    await user.paste(screen.getByLabelText("Message"), " who is out ");
    await user.press(await findButton("Send"));

    expect(await screen.findByText("Nothing is out right now.")).toBeOnTheScreen();
    expect(screen.getByText("who is out")).toBeOnTheScreen();
    expect(sendMessage.mock.calls[0]?.[0].body).toEqual({ text: "who is out" });
  });

  it("places a suggestion with example values in the composer", async () => {
    const { user } = await renderScreen(AssistantScreen);

    await user.press(await findButton("Add three paddleboards at 25/h"));

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Add three paddleboards at 25/h");
  });

  it("suggests no changes to staff", async () => {
    await renderScreen(AssistantScreen, { role: "staff" });

    expect(await findButton("Who is still out?")).toBeOnTheScreen();
    expect(screen.queryByText("Set up your business")).toBeNull();
  });

  it("retries a failed message with the same idempotency key", async () => {
    const failedSend = mockApi.POST("/assistant/messages", networkFailure());
    const { user } = await renderScreen(AssistantScreen);
    await user.press(await findButton("Who is still out?"));
    await screen.findByText("Not sent. Check your connection.");
    const retriedSend = mockApi.POST("/assistant/messages", buildAssistantMessage());

    await user.press(await findButton("Try again"));

    expect(await screen.findByText("Nothing is out right now.")).toBeOnTheScreen();
    expect(retriedSend.mock.calls[0]?.[0].headers).toEqual(failedSend.mock.calls[0]?.[0].headers);
  });

  it("opens a booking from the customer's name in an answer", async () => {
    const booking = {
      bookingId: "booking-1",
      customerName: "Marcus Webb",
      description: "Spark 1",
      badgeLabel: "12 min late",
      badgeTone: "error" as const,
    };
    mockApi.GET("/assistant/messages", [
      buildAssistantMessage({ text: "Marcus Webb is late.", bookings: [booking] }),
    ]);
    const { user, getCurrentRoute } = await renderScreen(AssistantScreen);

    await user.press(await screen.findByRole("link", { name: "Marcus Webb" }));

    expect(getCurrentRoute()).toEqual({
      name: "BookingDetail",
      params: { bookingId: "booking-1" },
    });
  });

  it("clears the conversation after confirmation", async () => {
    mockApi.GET("/assistant/messages", [buildAssistantMessage()]);
    mockApi.DELETE("/assistant/messages", undefined);
    const { user, services } = await renderScreen(AssistantScreen);

    await user.press(await findButton("Clear conversation"));

    expect(await screen.findByText("How can I help?")).toBeOnTheScreen();
    expect(services.dialogs.confirm).toHaveBeenCalledTimes(1);
  });

  it("offers a retry when the history fails to load", async () => {
    mockApi.GET("/assistant/messages", apiError(500, "internal_error"));
    await renderScreen(AssistantScreen);

    expect(await findButton("Retry")).toBeOnTheScreen();
  });
});

describe("proposal card", () => {
  beforeEach(() => void mockApi.GET("/assistant/messages", [PROPOSAL_MESSAGE]));

  it("replaces its buttons with a link after Apply", async () => {
    const applied = { ...PROPOSAL_MESSAGE, proposalStatus: "applied" as const, applied: true };
    mockApi.POST("/assistant/messages/{id}/apply", applied);
    const { user } = await renderScreen(AssistantScreen);

    await user.press(await findButton("Apply"));

    expect(await findButton("Open Fleet")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Apply" })).toBeNull();
  });

  it("is marked as discarded after Discard", async () => {
    const discarded = { ...PROPOSAL_MESSAGE, proposalStatus: "discarded" as const };
    mockApi.POST("/assistant/messages/{id}/discard", discarded);
    const { user } = await renderScreen(AssistantScreen);

    await user.press(await findButton("Discard"));

    expect(await screen.findByText("Discarded")).toBeOnTheScreen();
  });

  it("explains a refusal for being out of date", async () => {
    mockApi.POST("/assistant/messages/{id}/apply", apiError(409, "proposal_outdated"));
    const { user } = await renderScreen(AssistantScreen);
    const applyButton = await findButton("Apply");
    mockApi.GET("/assistant/messages", [{ ...PROPOSAL_MESSAGE, proposalStatus: "outdated" }]);

    await user.press(applyButton);

    expect(await screen.findByText("Out of date")).toBeOnTheScreen();
    expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
  });

  it("shows equal changes once, with before and after", async () => {
    const fleetItemChanges = ["SUP 1", "SUP 2"].map((name) => ({
      fleetItemId: name,
      before: buildProposedFleetItem({ name }),
      after: buildProposedFleetItem({ name, hourlyPrice: "27.50" }),
    }));
    mockApi.GET("/assistant/messages", [buildProposalMessage({ fleetItemChanges })]);
    await renderScreen(AssistantScreen);

    expect(await screen.findByText("SUP 1, SUP 2")).toBeOnTheScreen();
    expect(screen.getByLabelText("Per hour: from $25 to $27.50")).toBeOnTheScreen();
  });

  it("compares an agreement with the current one and asks for legal review", async () => {
    const agreement = {
      beforeVersion: 1,
      afterText: "# Kayaks",
      beforeBlocks: [{ kind: "paragraph" as const, text: "Old terms" }],
      afterBlocks: [{ kind: "heading" as const, text: "Kayaks" }],
    };
    mockApi.GET("/assistant/messages", [buildProposalMessage({ agreement })]);
    const { user } = await renderScreen(AssistantScreen);

    await user.press(await findButton("Read and compare"));
    await user.press(await screen.findByRole("radio", { name: "Before" }));

    expect(screen.getByText("Adds: Kayaks")).toBeOnTheScreen();
    expect(screen.getByText("Old terms")).toBeOnTheScreen();
    expect(screen.getByText(/local lawyer/)).toBeOnTheScreen();
  });
});
