export const SERVER_PORT = process.env.PORT ?? "8090";
export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8091";
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export const TIME_ZONE = "America/New_York";

/** The server's clock starts on a Saturday morning and runs on; each page is set to match it. */
export const CLOCK_START = "2027-06-12T10:42:00-04:00";
