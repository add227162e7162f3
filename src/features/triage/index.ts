export { setTriageState } from './actions';
export { triageLabels } from './labels';
export { prefetchTriageLists, useTriageState } from './queries';
export { TriageButtons } from './TriageButtons';
