export { setTriageState } from './actions';
export { prefetchTriageLists, useTriageState } from './queries';
export { SaveButton } from './SaveButton';
export { TriageButtons } from './TriageButtons';
