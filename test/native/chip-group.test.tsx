import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {ChipGroup} from '@components/filters/ChipGroup';

const OPTIONS = [
  {value: 'day', label: 'Today'},
  {value: 'month', label: 'This month'},
];

function createRow(value) {
  return (
    <ChipGroup
      label="Period"
      options={OPTIONS}
      value={value}
      onChange={jest.fn()}
    />
  );
}

function emitLayout(element, x, width) {
  fireEvent(element, 'layout', {nativeEvent: {layout: {x, width}}});
}

/** Lays out a row 320 points wide, whose second chip ends at 400. Returns its `scrollTo` spy. */
function renderRow(value) {
  render(createRow(value));
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.spyOn(scrollView.instance, 'scrollTo').mockClear();
  emitLayout(screen.getByText('Today'), 20, 180);
  emitLayout(screen.getByText('This month'), 208, 192);
  emitLayout(scrollView, 0, 320);
  return scrollTo;
}

afterEach(() => screen.unmount());

it('opens with the selected chip in view, and the gutter after it', () => {
  expect(renderRow('month').mock.calls).toEqual([[{x: 100, animated: false}]]);
});

it('does not scroll if the selected chip is visible', () => {
  expect(renderRow('day')).not.toHaveBeenCalled();
});

it('scrolls back to a newly selected chip that is clipped on the left', () => {
  const scrollTo = renderRow('month');
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: {contentOffset: {x: 100}},
  });
  screen.rerender(createRow('day'));
  expect(scrollTo).toHaveBeenLastCalledWith({x: 0, animated: false});
});
