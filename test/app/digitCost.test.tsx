import { screen } from '@testing-library/react-native';

import { ScoreRow } from '../../src/components/ScoreGrid/ScoreRow';
import { HomeScreen } from '../../src/screens/Home/HomeScreen';
import { DigitKeypad } from '../../src/screens/ScoreSheet/RoundEntry/DigitKeypad';
import { pressButtons } from '../actions';
import { SEVEN_NAMES } from '../games';
import { launchWithSheet } from '../renderApp';

const FULL_ROW = '25 * 40 30 15 70 10';

/** A render gives the elements that it returns new props objects, so identity reveals it. */
function listProps(component) {
  return component.findAll(() => true).map((element) => element.props);
}

/** Returns the members of `components` in which anything rendered during `action`. */
async function listRenderedComponents(components, action) {
  const previousProps = components.map(listProps);
  await action();
  return components.filter((component, componentIndex) =>
    listProps(component).some((props, index) => props !== previousProps[componentIndex][index]),
  );
}

describe.each([
  ['that replaces a value on a full sheet', Array(8).fill(FULL_ROW)],
  ['that completes the round', [FULL_ROW, FULL_ROW, FULL_ROW, '25 * 40 30 15 70 _']],
])('a digit %s', (_case, rows) => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchWithSheet({ names: SEVEN_NAMES, rows }));
    await pressButtons(/^Round 4, Tito/);
  });

  it('renders its own row and no other', async () => {
    const renderedRows = await listRenderedComponents(screen.UNSAFE_getAllByType(ScoreRow), () =>
      pressButtons('7'),
    );

    expect(renderedRows.map((row) => row.props.row)).toEqual([4]);
  });

  it.each([
    ['the keypad', DigitKeypad],
    ['Home', HomeScreen],
  ])('does not render %s', async (_name, componentType) => {
    const components = screen.UNSAFE_getAllByType(componentType);

    expect(await listRenderedComponents(components, () => pressButtons('7'))).toHaveLength(0);
  });

  it('runs one transaction of two statements', async () => {
    device.database.statements.length = 0;

    await pressButtons('7');

    const verbs = device.database.statements.map((sql) => sql.split(' ')[0]);
    expect(verbs).toEqual(['BEGIN', 'UPDATE', 'INSERT', 'COMMIT']);
  });
});
