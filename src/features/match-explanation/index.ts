export { MatchExplanation } from './MatchExplanation';
