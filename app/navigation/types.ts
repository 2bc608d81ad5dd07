import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

export type TabParamList = {
  Today: undefined;
  Calendar: { date?: string } | undefined;
  Fleet: undefined;
  Assistant: undefined;
  More: undefined;
};

/** The routes that features share. Each feature's `routes.ts` adds its private ones. */
export interface StackParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  BookingDetail: { bookingId: string };
  BookingForm:
    | {
        bookingId?: string;
        repeatBookingId?: string;
        customerId?: string;
        fleetItemId?: string;
        startsAt?: string;
        date?: string;
      }
    | undefined;
  BookingSearch: undefined;
  RecordPayment: { bookingId: string };
  CheckOut: { bookingId: string; lineId?: string };
  CheckIn: { bookingId: string; lineId?: string };
  DockRates: undefined;
  SignWaiver: { bookingId: string; nextRoute?: "CheckOut"; riderCount?: number };
  WaiverTemplate: undefined;
  BookingDocuments: { bookingId: string; kind?: "invoice" | "receipt" };
  BusinessDetails: undefined;
  FleetItemForm: { fleetItemId?: string } | undefined;
  Zones: undefined;
  Customers: undefined;
  CustomerDetail: { customerId: string };
  Settings: undefined;
  Staff: undefined;
  OnlineBooking: undefined;
  Hours: undefined;
  Reports: undefined;
  EndOfDay: undefined;
  ClosureForm: { fleetItemId?: string; date?: string } | undefined;
  Notifications: undefined;
  NotificationPreferences: undefined;
  PendingChanges: undefined;
}

// React Navigation needs a type alias, which an interface is not; only an interface can be merged.
export type StackParamList = { [Name in keyof StackParams]: StackParams[Name] };

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<keyof StackParamList>
>;

type StackScreens = { [Name in keyof StackParamList]?: ComponentType<ScreenProps<Name>> };

export interface FeatureRoutes {
  tabs?: { [Name in keyof TabParamList]?: ComponentType<TabScreenProps<Name>> };
  screens?: StackScreens;
  /** Forms: they slide up and cannot be swiped away. */
  modals?: StackScreens;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParamList {}
  }
}
