import { screen } from "@testing-library/react-native";

import { renderScreen } from "@/test/render";

import { ConnectedServicesScreen } from "./connected-services-screen";

test("says what happens without a service that is not connected", async () => {
  await renderScreen(ConnectedServicesScreen, {
    connectedServices: { cardGateway: false, sms: true, push: true },
  });

  expect(screen.getAllByText("Not connected")).toHaveLength(1);
  expect(screen.getByText(/pay at the dock/)).toBeOnTheScreen();
});
