import { PREVIEW_URL } from "./environment";

/** Builds the preview's bundle, so that the first test does not spend its timeout on that. */
export default async function buildPreviewBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`No script element in the page at ${PREVIEW_URL}`);
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview failed to build: ${body}`);
}
