export type {AnswerState} from './model/answerState';
export {describeRating} from './model/describeResult';
export {MiniCard} from './ui/art/MiniCard';
export {TopicArt} from './ui/art/TopicArt';
export {TopicBackdrop} from './ui/art/TopicBackdrop';
export {TopicThumbnail} from './ui/art/TopicThumbnail';
export {ClosedCard} from './ui/closed/ClosedCard';
export {OpenedCard} from './ui/opened/OpenedCard';
export {RevealedOption} from './ui/opened/RevealedOption';
