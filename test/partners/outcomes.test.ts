import {FAILURE_REASONS} from '@contract';
import {findCurrentPartner} from '@server/money/payments/service-module';
import {SERVICE_MODULES} from '@server/services';

import {
  awaitOutcome,
  buildMoneyRequest,
  buildStatusQuery,
  describeIfConnected,
  pollUntilFinal,
  setUpConformanceTests,
} from './conformance';
import {
  buildPanRequest,
  prepareAepsRequest,
  prepareBillPaymentRequest,
  prepareTransferRequest,
} from './requests';
import {sandbox} from './sandbox';

setUpConformanceTests();

const RECHARGE_CASE = {
  partnerName: 'recharge',
  receiptField: 'operator_reference',
  declineReason: 'number_invalid',
};

describe.each([
  ...['aeps_cw', 'aeps_cd'].map(service => ({
    service,
    partnerName: 'aeps',
    receiptField: 'bank_reference',
    declineReason: 'fingerprint_mismatch',
    prepareRequest: () => prepareAepsRequest(service),
  })),
  {
    service: 'dmt',
    partnerName: 'transfer',
    receiptField: 'bank_reference',
    declineReason: 'account_invalid',
    prepareRequest: prepareTransferRequest,
  },
  {
    ...RECHARGE_CASE,
    service: 'recharge',
    prepareRequest: () => ({
      ...buildMoneyRequest(),
      ...sandbox.prepaidSubscriber,
    }),
  },
  {
    ...RECHARGE_CASE,
    service: 'dth',
    prepareRequest: () => ({...buildMoneyRequest(), ...sandbox.dthSubscriber}),
  },
  {
    service: 'bill',
    partnerName: 'bill',
    receiptField: 'bill_reference',
    declineReason: 'amount_rejected',
    prepareRequest: prepareBillPaymentRequest,
  },
  {
    service: 'payout',
    partnerName: 'payout',
    receiptField: 'bank_reference',
    declineReason: 'account_invalid',
    prepareRequest: () => ({
      ...buildMoneyRequest(),
      account: sandbox.payoutAccount,
    }),
  },
  {
    service: 'pan',
    partnerName: 'pan',
    receiptField: 'ack_no',
    declineReason: 'documents_rejected',
    prepareRequest: buildPanRequest,
  },
])(
  '$service',
  ({service, partnerName, receiptField, declineReason, prepareRequest}) => {
    const partner =
      service === 'payout'
        ? sandbox.partners.payouts
        : findCurrentPartner(
            {partners: sandbox.partners, services: SERVICE_MODULES},
            service,
          );

    describeIfConnected(partner)('outcomes', () => {
      let request;
      beforeEach(async () => {
        request = await prepareRequest();
      });

      const submitRequest = () => awaitOutcome(partner.submit(request));
      const queryFinalStatus = providerRef =>
        pollUntilFinal(() =>
          partner.queryStatus(buildStatusQuery(service, request, providerRef)),
        );

      test('an accepted request is success or pending', async () => {
        expect(['success', 'pending']).toContain(
          (await submitRequest()).status,
        );
      });

      test(`the status of a success has providerRef and payload.${receiptField}`, async () => {
        const {providerRef} = await submitRequest();
        expect(await queryFinalStatus(providerRef)).toMatchObject({
          status: 'success',
          providerRef: expect.stringMatching(/\S/),
          payload: {[receiptField]: expect.stringMatching(/\S/)},
        });
      });

      test('a repeated status query returns the same outcome', async () => {
        const {providerRef} = await submitRequest();
        expect(await queryFinalStatus(providerRef)).toEqual(
          await queryFinalStatus(providerRef),
        );
      });

      test('a reference that was never submitted is unknown_reference', async () => {
        expect(await queryFinalStatus(null)).toEqual({
          status: 'unknown_reference',
        });
      });

      test('a declined request ends as failed, with a listed reason', async () => {
        await sandbox.declineNextRequest(partnerName, declineReason);
        const first = await submitRequest();
        const outcome =
          first.status === 'pending'
            ? await queryFinalStatus(first.providerRef)
            : first;
        expect(outcome.status).toBe('failed');
        expect(FAILURE_REASONS).toContain(outcome.reason);
      });

      test('a lost response is pending, not failed', async () => {
        await sandbox.dropNextResponse(partnerName);
        expect((await submitRequest()).status).toBe('pending');
      });

      test('after a lost response, the status is found without providerRef', async () => {
        await sandbox.dropNextResponse(partnerName);
        await submitRequest();
        expect((await queryFinalStatus(null)).status).toBe('success');
      });

      test('a duplicate reference is not reported as failed', async () => {
        await submitRequest();
        expect(['success', 'pending']).toContain(
          (await submitRequest()).status,
        );
      });
    });
  },
);
