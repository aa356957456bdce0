import { AccessibilityInfo } from 'react-native';

import { pressButtons, pressKeys } from '../actions';
import { listButtonLabels, queryButtons } from '../queries';
import { launchWithSheet } from '../renderApp';

const { announceForAccessibility } = AccessibilityInfo;

it('labels every key', async () => {
  await launchWithSheet();

  await pressButtons('Score round 1');

  expect(listButtonLabels()).toEqual(
    expect.arrayContaining([
      ...'0123456789',
      'Backspace',
      'Winner',
      'Previous player',
      'Next player',
      'Done',
    ]),
  );
});

it('hides the sheet behind Round entry', async () => {
  await launchWithSheet();

  await pressButtons('Score round 1');

  expect(queryButtons(/^(Round \d|Menu)/)).toEqual([]);
});

it.each([
  ['a focus move', '>', 'Points for José'],
  ['a complete row', '5>*5', 'Row complete'],
  ['a toast', '1250', 'A score can be 999 at most.'],
])('announces %s', async (_event, keys, expectedMessage) => {
  await launchWithSheet();
  await pressButtons('Score round 1');

  await pressKeys(keys);

  expect(announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage);
});

it('announces the remaining buys after a buy', async () => {
  await launchWithSheet();

  await pressButtons('Buys', 'Buy for Ana');

  expect(announceForAccessibility).toHaveBeenLastCalledWith('Ana, 11 left');
});
