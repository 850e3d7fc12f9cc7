import type {SendRequest} from '../../src/shared/api';
import type {Network} from '../../src/shared/services';
import {Listeners} from './Listeners';

export class FakeNetwork implements Network {
  isOnline = true;
  private readonly listeners = new Listeners<boolean>();

  subscribe(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline);
    return this.listeners.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.emit(isOnline);
  }

  /** Returns a `fetch` that fails while this network is offline. */
  wrapFetch(fetch: SendRequest): SendRequest {
    return request =>
      this.isOnline
        ? fetch(request)
        : Promise.reject(new TypeError('Network request failed'));
  }
}
