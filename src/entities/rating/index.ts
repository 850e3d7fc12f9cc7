export * from './api/ratingQueries';
export {categories, categoryIcons} from './model/categories';
export * from './model/categoryRatings';
export {describeNextTier} from './model/describeNextTier';
export {
  getTierFillRatio,
  getTierForRating,
  tiers,
  tierThresholds,
} from './model/tiers';
export {CategoryPickerSheet} from './ui/CategoryPickerSheet';
export {CategoryTile} from './ui/CategoryTile';
export {StatMeter} from './ui/StatMeter';
export {TierBadge} from './ui/TierBadge';
export {TierEmblem} from './ui/TierEmblem';
export {TierLabel} from './ui/TierLabel';
export {TierPips} from './ui/TierPips';
