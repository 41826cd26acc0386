import { request, type FullConfig } from '@playwright/test';

/** Requests the app's bundle once, so that the first test does not spend its timeout on Metro. */
export default async function buildBundle({ projects }: FullConfig) {
  const client = await request.newContext({
    baseURL: projects[0].use.baseURL,
    timeout: 600_000,
    failOnStatusCode: true,
  });
  const html = await (await client.get('/')).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html)!;
  await client.get(bundlePath);
  await client.dispose();
}
