export {createAttempt} from './answers';
export {
  createNumberedQuestions,
  createReview,
  createSampleQuestions,
  type PlayQuestion,
} from './questions';
export {playRoutes} from './routes';
export {createPlayState, type PlayState, setNewRemainingCount} from './state';
