import { buildTimelineSteps } from './timeline';

const definition = {
  path: ['requested', 'confirmed', 'done'],
  reachedTitles: { requested: 'Asked', confirmed: 'Agreed', done: 'Seen', cancelled: 'Off' },
  upcomingTitles: { confirmed: 'Agree' },
} as const;

type State = keyof typeof definition.reachedTitles;

function buildSteps(states: State[], role: string | null = 'buyer') {
  const timeline = states.map((state) => ({ state, role, at: '2027-03-10T15:00:00Z' }));
  return buildTimelineSteps<State>({ state: states.at(-1)!, timeline }, definition);
}

test('the step after the last reached one is current', () => {
  expect(buildSteps(['requested']).map(({ title, state }) => [title, state])).toEqual([
    ['Asked', 'done'],
    ['Agree', 'current'],
    ['Seen', 'upcoming'],
  ]);
});

test('a state off the path ends the timeline', () => {
  expect(buildSteps(['requested', 'cancelled']).map(({ state }) => state)).toEqual([
    'done',
    'failed',
  ]);
});

test('a change without a role is attributed to unlinking', () => {
  expect(buildSteps(['cancelled'], null)[0]?.subtitle).toMatch(/when the agent was unlinked$/);
});
