import {request} from '@playwright/test';

const buildTimeoutMs = 600_000;

/** Has Metro build a page's bundle, and rejects with its message on failure. */
export async function buildPage(
  metroUrl: string,
  pageName: 'gallery' | 'preview',
): Promise<void> {
  const context = await request.newContext({timeout: buildTimeoutMs});
  const response = await context.get(
    `${metroUrl}/dev/${pageName}/main.bundle?platform=web`,
  );
  if (!response.ok()) {
    throw new Error((await response.json()).message);
  }
  await context.dispose();
}
