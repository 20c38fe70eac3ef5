import type {TextInputProps} from 'react-native';

const LITERAL: TextInputProps = {
  autoCorrect: false,
  autoComplete: 'off',
  autoCapitalize: 'none',
};

/**
 * Keyboard settings by kind of input. None sets `maxLength`, which would cut a
 * pasted `+91 81234 56789` to a different number; the schemas report the length.
 */
export const INPUT_KINDS = {
  text: {},
  name: {...LITERAL, autoCapitalize: 'words'},
  multiline: {multiline: true, textAlignVertical: 'top'},
  /** Starts at one line and grows with its text. */
  message: {multiline: true},
  mobile: {...LITERAL, inputMode: 'tel'},
  digits: {...LITERAL, inputMode: 'numeric'},
  aadhaar: {...LITERAL, inputMode: 'numeric'},
  decimal: {...LITERAL, inputMode: 'decimal'},
  amount: {...LITERAL, inputMode: 'decimal', placeholder: '0'},
  code: {...LITERAL, autoCapitalize: 'characters'},
  email: {...LITERAL, inputMode: 'email'},
  url: {...LITERAL, inputMode: 'url'},
  search: {...LITERAL, inputMode: 'search'},
  otp: {...LITERAL, inputMode: 'numeric', autoComplete: 'one-time-code'},
  pin: {...LITERAL, inputMode: 'numeric', secureTextEntry: true},
  password: {...LITERAL, secureTextEntry: true},
} satisfies Record<string, TextInputProps>;

export type InputKind = keyof typeof INPUT_KINDS;
