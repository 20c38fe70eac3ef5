export * from './ChipGroup';
export * from './Tabs';
