import type {Category} from '../../../src/shared/api/schema.gen';

/** A Fluent Emoji name, with the suffix `:flip` to mirror it. */
export type SpriteSpec = string;

export interface SpriteSlot {
  centerX: number;
  bottomY: number;
  size: number;
  rotationDegrees: number;
}

export type Pair<T> = [left: T, right: T];

export interface Layout {
  foregroundSlots: Pair<SpriteSlot>;
  backgroundSlots: Pair<SpriteSlot>;
}

export interface Scene {
  artKey: string;
  /** Selects the palette and the backdrop pattern. */
  category: Category;
  primarySprite: SpriteSpec;
  foregroundSprites: Pair<SpriteSpec>;
  backgroundSprites: Pair<SpriteSpec>;
  layoutIndex: number;
  /** Separates a primary sprite from a backdrop of the same hue. */
  hasDarkDisc: boolean;
}
