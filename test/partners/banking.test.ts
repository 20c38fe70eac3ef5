import {z} from 'zod';

import {documentIdSchema} from '@contract';

import {
  awaitOutcome,
  describeIfConnected,
  setUpConformanceTests,
} from './conformance';
import {
  addBeneficiary,
  fetchRequiredSteps,
  prepareAepsRequest,
  registerRemitter,
} from './requests';
import {sandbox} from './sandbox';

setUpConformanceTests();
const {agent, origin} = sandbox;
const {banking} = sandbox.partners;

const accountSchema = z.object({
  balance_paise: z.int().nullable(),
  statement_rows: z.array(
    z.object({
      date: z.string(),
      type: z.enum(['debit', 'credit']),
      amount_paise: z.int(),
      narration: z.string(),
    }),
  ),
  statement_lines: z.array(z.string()),
});

describeIfConnected(banking)('BankingPartner', () => {
  test('getRequiredSteps declares every step', async () => {
    const stepsSchema = z.object({
      agent_enrolment: z.boolean(),
      agent_ekyc: z.boolean(),
      agent_daily_fingerprint: z.boolean(),
      aeps_customer_mobile: z.boolean(),
      aeps_otp_above_paise: z.int().nullable(),
      remitter_id_document: z.boolean(),
      remitter_ekyc: z.boolean(),
      remitter_limit: z.boolean(),
      beneficiary_mobile: z.boolean(),
      transfer_otp: z.boolean(),
      agent_location: z.boolean(),
    });
    expect(
      stepsSchema.safeParse(await fetchRequiredSteps()).error,
    ).toBeUndefined();
  });

  test('each declared step has the interface that serves it', async () => {
    const steps = await fetchRequiredSteps();
    const interfacesByStep = {
      agent_enrolment: banking.enrolment,
      agent_ekyc: banking.enrolment,
      remitter_ekyc: banking.transfers?.remitters,
      remitter_limit: banking.transfers?.remitters,
    };
    expect(
      Object.keys(interfacesByStep).filter(
        step => steps[step] && !interfacesByStep[step],
      ),
    ).toEqual([]);
  });
});

describeIfConnected(banking?.aeps)('AepsPartner', () => {
  test('listBanks includes the sandbox bank', async () => {
    expect(await banking.aeps.listBanks()).toContainEqual({
      id: sandbox.customerAepsAccount.bankId,
      name: expect.any(String),
    });
  });

  test('bank ids are valid document ids', async () => {
    const banks = await banking.aeps.listBanks();
    expect(
      banks.filter(({id}) => !documentIdSchema.safeParse(id).success),
    ).toEqual([]);
  });

  test.each(['aeps_be', 'aeps_ms'])(
    '%s returns account data in integer paise',
    async service => {
      const request = await prepareAepsRequest(service);
      const {account} = await awaitOutcome(banking.aeps.submit(request));
      expect(accountSchema.safeParse(account).error).toBeUndefined();
    },
  );

  test('an iris scan is accepted, if aeps_iris is declared', async () => {
    if (!(await fetchRequiredSteps()).aeps_iris) return;
    const request = {
      ...(await prepareAepsRequest('aeps_be')),
      biometric: 'iris',
      pidXml: await sandbox.captureIris(),
    };
    expect((await awaitOutcome(banking.aeps.submit(request))).status).toBe(
      'success',
    );
  });

  test('verifyAgent accepts the agent, if agent_daily_fingerprint is declared', async () => {
    if (!(await fetchRequiredSteps()).agent_daily_fingerprint) return;
    const pidXml = await sandbox.captureFingerprint();
    expect(
      await banking.aeps.verifyAgent({
        ...origin,
        ...sandbox.agentAepsAccount,
        agent,
        pidXml,
      }),
    ).toEqual({isVerified: true});
  });

  test('sendCustomerOtp returns a reference, if aeps_otp_above_paise is declared', async () => {
    const {aeps_otp_above_paise: thresholdPaise} = await fetchRequiredSteps();
    if (thresholdPaise === null) return;
    const {otpReference} = await banking.aeps.sendCustomerOtp({
      ...sandbox.customerAepsAccount,
      agent,
      amountPaise: thresholdPaise + 10_000,
      customerMobile: sandbox.customer.mobile,
      location: origin.location,
    });
    expect(otpReference).toMatch(/\S/);
  });
});

describeIfConnected(banking?.transfers)('TransferPartner', () => {
  test('a remitter who is already registered is accepted', async () => {
    await registerRemitter();
    expect(await registerRemitter()).toEqual({isAccepted: true});
  });

  test('addBeneficiary is idempotent', async () => {
    await registerRemitter();
    const {partnerRef} = await addBeneficiary();
    expect(partnerRef).toBeDefined();
    expect(await addBeneficiary()).toEqual({partnerRef});
  });

  test("checkAccountName returns the holder's name", async () => {
    const {accountNo, ifsc} = sandbox.beneficiary;
    expect(
      await banking.transfers.checkAccountName({agent, accountNo, ifsc}),
    ).toEqual({status: 'found', name: expect.stringMatching(/\S/)});
  });
});
