import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationAction,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { onlineManager, QueryClientProvider, type QueryClient } from "@tanstack/react-query";
import { act, renderAsync, userEvent } from "@testing-library/react-native";
import type { ComponentType, ReactElement, ReactNode } from "react";

import { AppProviders } from "@/app/app-providers";
import { dismissToast, ScreenLayout } from "@/components/ui";
import {
  isMemberSession,
  SessionContext,
  sessionQueryOptions,
  useSessionQuery,
} from "@/hooks/use-session";
import { PERSISTED_QUERY_PREFIXES } from "@/lib/offline/cache-persistence";
import { useQueueStore } from "@/lib/offline/queue-store";
import { useSyncStore } from "@/lib/offline/queue-sync";
import { createQueryClient } from "@/lib/query-client";
import { startSession } from "@/lib/session-store";

import { buildSession, type SessionOverrides } from "./factories/session";
import { createFakeServices, type FakeServices } from "./fake-services";

export interface RenderOptions extends SessionOverrides {
  params?: object;
  services?: FakeServices;
  /** Other screens to register. Navigation to any other route is only recorded. */
  screens?: Record<string, ComponentType<never>>;
  /** Runs before the first render, for example to fill the cache. */
  prepareCache?: (queryClient: QueryClient) => void;
}

interface Route {
  name: string;
  params?: object;
}

const Stack = createNativeStackNavigator();
const PreviousScreen = () => null;

const queryClients: QueryClient[] = [];

afterEach(() => queryClients.splice(0).forEach((queryClient) => queryClient.clear()));

beforeEach(() => {
  dismissToast();
  useQueueStore.setState({ changes: [] });
  useSyncStore.setState(useSyncStore.getInitialState());
});

export function createTestQueryClient(): QueryClient {
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  // A garbage collection timer would keep Jest from exiting.
  for (const prefix of PERSISTED_QUERY_PREFIXES) queryClient.setQueryDefaults([prefix], {});
  queryClients.push(queryClient);
  return queryClient;
}

function SessionProvider({ children }: { children: ReactNode }) {
  const { data: session } = useSessionQuery();
  return (
    <SessionContext value={isMemberSession(session) ? session : null}>{children}</SessionContext>
  );
}

export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}

/** Renders `Screen` above a route named "Previous", signed in as an owner by default. */
export async function renderScreen(Screen: ComponentType<never>, options: RenderOptions = {}) {
  const { params, screens, prepareCache, services = createFakeServices(), ...overrides } = options;
  const session = buildSession(overrides);
  startSession({ token: "test-token", accountId: session.account.id });
  const queryClient = createTestQueryClient();
  queryClient.setQueryData(sessionQueryOptions.queryKey, session);
  prepareCache?.(queryClient);

  const navigationRef = createNavigationContainerRef();
  let unregisteredRoute: Route | undefined;
  const recordAction = ({ payload }: NavigationAction) => {
    unregisteredRoute = payload as Route | undefined;
  };

  const view = await renderAsync(
    <AppProviders services={services}>
      <QueryClientProvider client={queryClient}>
        <SessionProvider>
          <NavigationContainer
            ref={navigationRef}
            initialState={{ routes: [{ name: "Previous" }, { name: "Subject", params }] }}
            onUnhandledAction={recordAction}
          >
            <Stack.Navigator
              screenOptions={{ headerShown: false }}
              screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
            >
              {Object.entries({ Previous: PreviousScreen, Subject: Screen, ...screens }).map(
                ([name, component]) => (
                  <Stack.Screen key={name} name={name} component={component as ComponentType} />
                ),
              )}
            </Stack.Navigator>
          </NavigationContainer>
        </SessionProvider>
      </QueryClientProvider>
    </AppProviders>,
  );

  function getCurrentRoute(): Route {
    const route: Route | undefined = unregisteredRoute ?? navigationRef.getCurrentRoute();
    return { name: route?.name ?? "", params: route?.params };
  }

  return { ...view, user: userEvent.setup(), services, session, queryClient, getCurrentRoute };
}

export function renderWithProviders(element: ReactElement, options?: RenderOptions) {
  return renderScreen(() => element, options);
}

export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  options?: RenderOptions,
) {
  const result = {} as { current: Result };
  const recordResult = (value: Result) => Object.assign(result, { current: value });
  function HookHost() {
    recordResult(useHook());
    return null;
  }
  return { ...(await renderScreen(HookHost, options)), result };
}
