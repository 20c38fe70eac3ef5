import {isGuessablePin} from './new-pin';

test.each(['0000', '7777', '1234', '0123', '7890', '4321', '9876'])(
  '%s is guessable',
  pin => {
    expect(isGuessablePin(pin)).toBe(true);
  },
);

test.each(['7391', '4826', '1243', '0007'])('%s is not guessable', pin => {
  expect(isGuessablePin(pin)).toBe(false);
});
