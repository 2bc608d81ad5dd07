import { expect } from "@playwright/test";
import createClient, { type Client } from "openapi-fetch";

import { unwrapResponse } from "@/lib/api/response";
import type { paths } from "@/lib/api/schema";

import { SERVER_URL } from "./environment";

export { unwrapResponse };

export type ApiClient = Client<paths>;

export interface OutboxMessage {
  channel: string;
  recipient: string;
  subject: string;
  body: string;
}

export interface TestAccount {
  email: string;
  token: string;
  accountId: string;
  api: ApiClient;
}

function createApiClient(token?: string): ApiClient {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createClient<paths>({ baseUrl: SERVER_URL, headers });
}

export function createUniqueEmail(prefix: string): string {
  return `${prefix}-${crypto.randomUUID().slice(0, 13)}@example.com`;
}

/** Lists the messages that the dev server has sent, oldest first. */
export async function readOutbox(recipient?: string): Promise<OutboxMessage[]> {
  const messages: OutboxMessage[] = await (await fetch(`${SERVER_URL}/dev/outbox`)).json();
  return messages.filter((message) => !recipient || message.recipient === recipient);
}

export async function readServerTime(): Promise<Date> {
  const { now } = await (await fetch(`${SERVER_URL}/dev/clock`)).json();
  return new Date(now);
}

/** Returns the latest sign-in code sent to `recipient`. */
export async function readSignInCode(recipient: string): Promise<string> {
  let code = "";
  await expect(async () => {
    const bodies = (await readOutbox(recipient)).map(({ body }) => body);
    code = bodies.flatMap((body) => /\b(\d{6}) is your/.exec(body)?.[1] ?? []).at(-1) ?? "";
    expect(code).not.toBe("");
  }).toPass();
  return code;
}

export async function signIn(email: string): Promise<TestAccount> {
  const anonymousApi = createApiClient();
  await unwrapResponse(anonymousApi.POST("/auth/codes", { body: { email } }));
  const body = { email, code: await readSignInCode(email) };
  const { token } = await unwrapResponse(anonymousApi.POST("/auth/sessions", { body }));
  const api = createApiClient(token);
  const { account } = await unwrapResponse(api.GET("/auth/session"));
  return { email, token, accountId: account.id, api };
}
