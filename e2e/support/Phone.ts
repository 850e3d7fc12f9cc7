import type {JSHandle, Page} from '@playwright/test';

import type {DevServerClient} from '../../dev/DevServerClient';
import {FAKE_TOKENS_KEY} from '../../dev/fakes/storage';
import {getPreviewPath} from '../../dev/preview/address';
import type {PreviewServices} from '../../dev/preview/previewServices';
import type {PreviewSettings} from '../../dev/preview/settings';
import {metroUrl, serverPort} from './settings';

/** One browser context that runs the preview, with its own storage and fakes. */
export class Phone {
  readonly page: Page;
  private readonly devServer: DevServerClient;

  constructor(page: Page, devServer: DevServerClient) {
    this.page = page;
    this.devServer = devServer;
  }

  /** Closes the app and stores a new session's tokens for the next launch. */
  async signIn(email: string): Promise<void> {
    const tokens = await this.devServer.signIn(email);
    // Any document of the preview's origin can write to its storage.
    await this.page.goto('/assets/assets/logo.svg');
    await this.page.evaluate(
      ({key, value}) => localStorage.setItem(key, value),
      {
        key: FAKE_TOKENS_KEY,
        value: JSON.stringify(tokens),
      },
    );
  }

  /** Starts or restarts the app, optionally from a witmark:// link. */
  async launch(link?: string): Promise<void> {
    const url = new URL(getPreviewPath(String(serverPort)), metroUrl);
    if (link) {
      url.searchParams.set('link', link);
    }
    await this.page.goto(url.href);
  }

  /** Delivers a witmark:// link to the running app. */
  openLink(link: string): Promise<void> {
    return this.page.evaluate(
      url => window.preview.services.links.receiveUrl(url),
      link,
    );
  }

  /** The running app's settings. Unlike `context.setOffline`, `isOffline` allows a restart. */
  updateSettings(changes: Partial<PreviewSettings>): Promise<void> {
    return this.page.evaluate(
      values => window.preview.updateSettings(values),
      changes,
    );
  }

  /** A handle to the running app's fakes, for `evaluate`. */
  getServices(): Promise<JSHandle<PreviewServices>> {
    return this.page.evaluateHandle(() => window.preview.services);
  }
}
