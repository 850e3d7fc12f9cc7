export {TierPromotionScreen} from './TierPromotionScreen';
