import type {
  HapticEffect,
  Haptics,
  ImagePicker,
  Links,
  PickedImage,
  SharedFile,
  ShareSheet,
} from '../../src/shared/services';
import {Listeners} from './Listeners';

export class FakeHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = [];

  play(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedMessages: string[] = [];
  readonly sharedFiles: SharedFile[] = [];

  async shareText(message: string): Promise<void> {
    this.sharedMessages.push(message);
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async deleteSharedFiles(): Promise<void> {
    this.sharedFiles.length = 0;
  }
}

export class FakeImagePicker implements ImagePicker {
  /** What the user picks; null cancels. */
  nextImage: PickedImage | null = null;

  async pickImage(): Promise<PickedImage | null> {
    return this.nextImage;
  }
}

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  systemSettingsOpenCount = 0;
  readonly openedUrls: string[] = [];
  private readonly listeners = new Listeners<string>();

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  subscribe(listener: (url: string) => void): () => void {
    return this.listeners.subscribe(listener);
  }

  /** Delivers a URL to the running app. */
  receiveUrl(url: string): void {
    this.listeners.emit(url);
  }
}
