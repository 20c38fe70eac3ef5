import {
  formatApplicantName,
  listPanDocumentKinds,
  PAN_FORM_NAMES,
  type PanApplication,
  type ParsedInput,
  type Transaction,
} from '@contract';
import type {PrefetchingHandler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {panApplicationsCollection} from '@server/db/pan.collections';
import {executeTransaction} from '@server/money/payments/execute';
import {
  fetchServiceTerms,
  type ServiceTerms,
} from '@server/money/payments/service-terms';
import {requirePartner} from '@server/partners/lookup';

function buildApplication(
  {id, user_id, created_at}: Transaction,
  {kind, applicant}: ParsedInput<'submitPan'>,
): PanApplication {
  return {
    id,
    user_id,
    kind,
    applicant_name: formatApplicantName(applicant),
    status: 'submitted',
    ack_no: null,
    documents: listPanDocumentKinds(kind),
    rejection_reason: null,
    payment_status: 'pending',
    payment_failure: null,
    checked_at: null,
    next_check_at: null,
    created_at,
  };
}

export const submitPan: PrefetchingHandler<'submitPan', ServiceTerms> = {
  prefetch: ({db}) => fetchServiceTerms(db, 'pan'),

  async handle(context, input, terms) {
    const {kind, applicant, documents} = input;
    const {aadhaar, ...details} = applicant;
    const correction = input.kind === 'correction' ? input.correction : null;

    const transaction = await executeTransaction(context, {
      service: 'pan',
      clientRef: input.client_ref,
      businessFields: [details, aadhaar.slice(-4), correction, input.fee_paise],
      terms,
      async prepareOrder() {
        const agency = requirePartner(context.partners.pan);
        const {pan_fee_paise} = terms.settings;
        if (input.fee_paise !== pan_fee_paise)
          throw new Refusal('pan_fee_changed', {fee_paise: pan_fee_paise});
        return {
          amountPaise: pan_fee_paise,
          customerNumber: aadhaar,
          payload: {
            applicant_name: formatApplicantName(applicant),
            pan_form: PAN_FORM_NAMES[kind],
          },
          onReserve: (commit, reserved) =>
            commit.set(
              panApplicationsCollection(commit.db).doc(reserved.id),
              buildApplication(reserved, input),
            ),
          submit: request =>
            agency.submit({...request, applicant, correction, documents}),
        };
      },
    });
    return {transaction};
  },
};
