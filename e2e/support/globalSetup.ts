import type { FullConfig } from '@playwright/test';

/** Builds the app bundle once, so that the first test does not spend its timeout on it. */
export default async function buildAppBundle({ projects }: FullConfig) {
  const appUrl = projects[0].use.baseURL!;
  const html = await (await fetch(appUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)![1].replaceAll('&amp;', '&');
  const response = await fetch(new URL(bundlePath, appUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`bundling failed with status ${response.status}: ${body.slice(0, 2000)}`);
}
