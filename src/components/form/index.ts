export * from './Checkbox';
export * from './Field';
export * from './Input';
export * from './OptionSheet';
export * from './PinPad';
export * from './Select';
export * from './TextField';
