import { selectLabeledItems } from './pinLayout';

function createBox(x: number, y: number) {
  return { x, y, width: 60, height: 30 };
}

test('of two overlapping pins the earlier keeps its label', () => {
  const [first, second] = [createBox(0, 0), createBox(50, 20)];

  expect([...selectLabeledItems([first, second], [])]).toEqual([first]);
});

test('a pin that lost its label takes no room from later pins', () => {
  const [first, second, third] = [createBox(0, 0), createBox(40, 0), createBox(80, 0)];

  expect([...selectLabeledItems([first, second, third], [])]).toEqual([first, third]);
});

test('a pin under a cluster has no label', () => {
  expect(selectLabeledItems([createBox(0, 0)], [createBox(10, 10)]).size).toBe(0);
});
