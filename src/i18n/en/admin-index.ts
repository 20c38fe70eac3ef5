import {admin} from './admin';
import {books} from './admin-books';
import {company} from './admin-company';
import {adminCoupons} from './admin-coupons';
import {adminHold} from './admin-hold';
import {adminHome} from './admin-home';
import {adminIdentity} from './admin-identity';
import {adminImports} from './admin-imports';
import {adminPartners} from './admin-partners';
import {adminPayouts} from './admin-payouts';
import {adminSupport} from './admin-support';
import {adminTax} from './admin-tax';

/** The sections that only an admin sees. They exist in English and Hindi only. */
export const adminSections = {
  admin,
  adminCoupons,
  adminHold,
  adminHome,
  adminIdentity,
  adminImports,
  adminPartners,
  adminPayouts,
  adminSupport,
  adminTax,
  books,
  company,
};
