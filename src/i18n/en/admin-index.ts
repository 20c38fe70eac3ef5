// The sections that only an admin sees. They exist in English and Hindi only.
export * from './admin';
export * from './admin-books';
export * from './admin-company';
export * from './admin-coupons';
export * from './admin-hold';
export * from './admin-home';
export * from './admin-identity';
export * from './admin-imports';
export * from './admin-partners';
export * from './admin-payouts';
export * from './admin-support';
export * from './admin-tax';
