import { screen } from '@testing-library/react-native';

export const SAVE_ERROR = 'Could not save — try again';

function getLabel(element) {
  return element.props.accessibilityLabel ?? element.props['aria-label'];
}

function matchesLabel(element, label) {
  return typeof label === 'string' ? getLabel(element) === label : label.test(getLabel(element));
}

/** Matches the label alone; the `name` option of getByRole also matches any text inside. */
export function queryButtons(label) {
  return screen.queryAllByRole('button').filter((button) => matchesLabel(button, label));
}

export function getButton(label) {
  const buttons = queryButtons(label);
  if (buttons.length !== 1) {
    throw new Error(
      `${buttons.length} buttons match ${label}. Labels: ${listButtonLabels().join(' | ')}`,
    );
  }
  return buttons[0];
}

export function listButtonLabels(pattern = /./) {
  return queryButtons(pattern).map(getLabel);
}

export function listLabels(pattern) {
  return screen.queryAllByLabelText(pattern).map(getLabel);
}

/** Returns the labels of the grid's cells in `rowName`, without that prefix. */
export function listCells(rowName) {
  const prefix = `${rowName}, `;
  return listLabels(new RegExp(`^${prefix}.*, (empty|\\S+ points?)$`)).map((label) =>
    label.slice(prefix.length),
  );
}

/** Returns the labels of the column headers, or of the ranking list. */
export function listStandings() {
  return listLabels(/, rank \d/);
}

/** Returns the label of the focused field in Round entry. */
export function getFocusedField() {
  return getLabel(screen.getByRole('button', { selected: true }));
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}
