import { act, screen, waitFor } from "@testing-library/react-native";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { ScreenProps } from "@/app/navigation/types";
import type { WaiverForm } from "@/lib/api/schema";
import { buildBooking } from "@/test/factories/booking";
import { buildAgreement, buildConfirmation, buildWaiverForm } from "@/test/factories/waiver";
import { apiError, mockApi, networkFailure } from "@/test/mock-api";
import { renderScreen, type RenderOptions } from "@/test/render";

import { SignWaiverScreen } from "./sign-waiver-screen";

jest.mock("@/lib/photos", () => ({
  pickPhoto: async () => "file:///camera.jpg",
  resizePhoto: async () => "file:///resized.jpg",
}));

const params = { bookingId: "booking-1" };
const CheckOut = () => null;

function mockSigning(form: Partial<WaiverForm> = {}) {
  mockApi.GET("/bookings/{id}", buildBooking({ riderCount: form.riderCount ?? 1 }));
  mockApi.GET("/bookings/{id}/waiver-form", buildWaiverForm(form));
  mockApi.POST("/bookings/{id}/waiver-agreement", buildAgreement());
  mockApi.POST("/media", { key: "photo-key" });
  return mockApi.POST("/bookings/{id}/waivers", buildConfirmation(form));
}

async function openSigning(options?: RenderOptions, Screen = SignWaiverScreen) {
  const view = await renderScreen(Screen, { params, ...options });
  const press = async (name: string) =>
    view.user.press(await screen.findByRole("button", { name }));
  const fill = async (label: string, text: string) =>
    view.user.paste(await screen.findByLabelText(label), text);

  async function openAgreement() {
    await fill("Full name", "Elena Sousa");
    await fill("Month of birth", "5");
    await fill("Day of birth", "14");
    await fill("Year of birth", "1990");
    await press("Next: read and sign");
    await screen.findByText("I will wear a life vest.");
  }

  async function openCardStep() {
    await openAgreement();
    await view.user.press(screen.getByRole("checkbox"));
    await act(async () =>
      fireGestureHandler(getByGestureTestId("signature"), [
        { state: State.BEGAN, x: 50, y: 10 },
        { state: State.ACTIVE, x: 50, y: 12 },
        { state: State.ACTIVE, x: 50, y: 120 },
        { state: State.END, x: 50, y: 120 },
      ]),
    );
    await press("Next: photo of your ID");
    await press("Take photo");
    await screen.findByText("Retake photo");
    await press("Next: card on file");
  }

  async function signWithCard() {
    await openCardStep();
    await fill("Card number", "4242424242424242");
    await fill("Expiry", "1231");
    await fill("Security code", "123");
    await press("Save card and finish");
  }
  return { ...view, press, openAgreement, openCardStep, signWithCard };
}

test("sends the rider's details, vertical stroke, photo and card", async () => {
  const createWaiver = mockSigning();
  const { signWithCard, services } = await openSigning();
  await signWithCard();

  await screen.findByText("You’re all set");
  expect(services.files.readFile).toHaveBeenCalledWith("file:///resized.jpg");
  expect(createWaiver.mock.calls[0]?.[0].body).toMatchObject({
    signer: { name: "Elena Sousa", dateOfBirth: "1990-05-14" },
    signature: [
      [
        { x: 50, y: 10 },
        { x: 50, y: 120 },
      ],
    ],
    idPhotoKey: "photo-key",
    card: { holderName: "Elena Sousa", number: "4242424242424242", expiryYear: 2031 },
  });
});

test("does not continue without acceptance and a signature", async () => {
  mockSigning();
  const { openAgreement, press } = await openSigning();
  await openAgreement();
  await press("Next: photo of your ID");
  expect(screen.getByText("Check the box to agree.")).toBeOnTheScreen();
  expect(screen.getByText("Sign in the box to continue.")).toBeOnTheScreen();
});

test("keeps the form after a failed upload and signs on retry", async () => {
  mockSigning();
  mockApi.POST("/media", networkFailure());
  const { signWithCard, press } = await openSigning();
  await signWithCard();
  await screen.findByText(/Nothing you entered is lost/);

  mockApi.POST("/media", { key: "photo-key" });
  await press("Save card and finish");
  expect(await screen.findByText("You’re all set")).toBeOnTheScreen();
});

test("lets a later signer skip the card, and starts the next rider empty", async () => {
  mockSigning({ riderCount: 3, cardRequirement: "optional" });
  const { openCardStep, press } = await openSigning();
  await openCardStep();
  await press("Skip card and finish");
  await press("Next rider");
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("");
});

test("asks for the next rider when check-out counted more heads than were booked", async () => {
  mockSigning({ riderCount: 1 });
  const { signWithCard } = await openSigning({ params: { ...params, riderCount: 2 } });
  await signWithCard();
  expect(await screen.findByRole("button", { name: "Next rider" })).toBeOnTheScreen();
});

test("replaces itself with check-out once the last rider hands the phone back", async () => {
  mockSigning();
  const { signWithCard, press, getCurrentRoute } = await openSigning({
    params: { ...params, nextRoute: "CheckOut" },
    screens: { CheckOut },
  });
  await signWithCard();
  await press("Hand back to staff");
  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: "CheckOut", params }));
});

test("returns to the check-out that is already in the stack", async () => {
  mockSigning();
  const checkOutParams = { ...params, lineId: "line-2" };
  function Launcher() {
    const navigation = useNavigation();
    useEffect(() => {
      navigation.navigate("CheckOut", checkOutParams);
      navigation.navigate("SignWaiver", { ...params, nextRoute: "CheckOut" });
    }, [navigation]);
    return null;
  }
  const { signWithCard, press, getCurrentRoute } = await openSigning(
    { screens: { CheckOut, SignWaiver: SignWaiverScreen } },
    Launcher as never,
  );
  await signWithCard();
  await press("Hand back to staff");
  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: "CheckOut", params: checkOutParams }),
  );
});

test("goes back instead of to check-out when staff leave before everyone has signed", async () => {
  mockSigning();
  const { press, getCurrentRoute } = await openSigning({
    params: { ...params, nextRoute: "CheckOut" },
    screens: { CheckOut },
  });
  await press("Staff exit");
  await waitFor(() => expect(getCurrentRoute().name).toBe("Previous"));
});

test("the system's back button steps back and never leaves without staff", async () => {
  mockSigning();
  let goBack = () => {};
  function ScreenWithBackButton(props: ScreenProps<"SignWaiver">) {
    useEffect(() => {
      goBack = props.navigation.goBack;
    });
    return <SignWaiverScreen {...props} />;
  }
  const { openAgreement, services, getCurrentRoute } = await openSigning({}, ScreenWithBackButton);
  services.dialogs.confirm.mockResolvedValue(false);
  await openAgreement();

  await act(async () => goBack());
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Elena Sousa");
  await act(async () => goBack());
  expect(services.dialogs.confirm).toHaveBeenCalledTimes(1);
  expect(getCurrentRoute().name).toBe("Subject");
});

test("explains that a cancelled booking cannot be signed", async () => {
  mockApi.GET("/bookings/{id}/waiver-form", apiError(409, "waiver_closed"));
  await openSigning();
  expect(await screen.findByText("There’s nothing to sign")).toBeOnTheScreen();
});
