import {buildBillAccount} from '@dev/seed/bills.seed';
import {REMITTER_MOBILE} from '@test/support/calls/call-fixture';

/** The parameters of each route that requires some. */
export async function buildRouteParams(fixture) {
  const {server, owner, remitter, beneficiary} = fixture;
  const account = buildBillAccount();
  const biller = await owner.call('getBiller', {biller_id: account.biller_id});
  const {bill, history} = await owner.call('fetchBill', account);
  const application = await server.readDocument(
    `panApplications/${fixture.panApplicationId}`,
  );
  const sender = {
    remitterId: remitter.id,
    mobile: REMITTER_MOBILE,
    remainingPaise: remitter.remaining_paise,
    needsTransferOtp: false,
  };
  const userId = owner.id;
  const transactionId = fixture.transaction.id;
  const pair = {lender_id: fixture.distributor.id, user_id: userId};
  const topupId = fixture.topup.id;
  const payoutId = fixture.claimedPayout.id;

  return {
    AddBeneficiary: {sender},
    AdminAdjustment: {userId},
    AdminCompanyEntry: {partnerIds: ['sample-bank']},
    AdminPayout: {payoutId},
    AdminRiskAlert: {alertId: fixture.riskAlertId},
    AdminPriorTax: {userId, year: 2026},
    AdminSlabForm: {service: 'dmt'},
    AdminTransaction: {transactionId},
    AdminUser: {userId},
    AdminUserTax: {userId},
    AdminWalletHistory: {userId},
    BillAccount: {biller},
    BillComplaint: {transactionId: fixture.paidBill.id},
    BillPayment: {biller, account, bill, history},
    Billers: {category: 'electricity'},
    DuesDetails: {pair},
    DuesPayment: {pair},
    Enrolment: {service: 'aeps_cw'},
    KycReview: {userId: fixture.pendingRetailer.id},
    Messaging: {url: 'https://example.com/chat'},
    PanApplication: {application},
    PanForm: {kind: 'new', draftId: 'sample-draft'},
    PayoutDetails: {payoutId},
    Receipt: {transactionId},
    ResetPassword: {mobile: owner.mobile, isFirstSignIn: false},
    Retailer: {userId},
    SavedAccounts: {service: 'bill'},
    SavedBill: {account: fixture.savedBill},
    SavedRecharge: {service: 'recharge', account: fixture.savedMobile},
    SendAmount: {userId},
    Ticket: {ticketId: fixture.ticket.id},
    TopupDetails: {topupId},
    TopupReview: {topupId},
    TransferAmount: {sender, beneficiary},
  };
}
