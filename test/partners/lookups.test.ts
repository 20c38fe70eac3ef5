import {z} from 'zod';

import {documentIdSchema} from '@contract';

import {
  awaitOutcome,
  buildStatusQuery,
  describeIfConnected,
  pollUntilFinal,
  setUpConformanceTests,
} from './conformance';
import {buildBillRequest, buildPanRequest} from './requests';
import {sandbox} from './sandbox';

setUpConformanceTests();
const {agent, prepaidSubscriber, dthSubscriber} = sandbox;
const {bills, pan, recharge} = sandbox.partners;

const namedListSchema = z
  .array(z.object({id: documentIdSchema, name: z.string().min(1)}))
  .min(1)
  .refine(
    items => new Set(items.map(({id}) => id)).size === items.length,
    'ids must be unique',
  );

describeIfConnected(recharge)('RechargePartner', () => {
  test.each(['operators', 'circles'])(
    'the catalogue has %s with valid, unique ids',
    async listName => {
      const catalogue = await recharge.getCatalogue();
      expect(
        namedListSchema.safeParse(catalogue[listName]).error,
      ).toBeUndefined();
    },
  );

  test('detectOperator returns an operator of the catalogue', async () => {
    const {operators} = await recharge.getCatalogue();
    const detection = await recharge.detectOperator({
      agent,
      number: prepaidSubscriber.number,
    });
    expect(operators.map(({id}) => id)).toContain(detection.operator_id);
  });

  test.each([prepaidSubscriber, dthSubscriber])(
    '$service plans are whole rupees, in paise',
    async subscriber => {
      const planSchema = z.object({
        category: z.string(),
        amount_paise: z.int().positive().multipleOf(100),
        validity: z.string().nullable(),
        description: z.string(),
      });
      const plans = await recharge.listPlans({...subscriber, agent});
      expect(z.array(planSchema).safeParse(plans).error).toBeUndefined();
    },
  );
});

describeIfConnected(bills)('BillsPartner', () => {
  const {billerId} = sandbox.billAccount;
  const listSiblingBillers = async () =>
    bills.listBillers((await bills.getBiller(billerId)).category);

  test('a biller is listed in its own category', async () => {
    expect((await listSiblingBillers()).map(({id}) => id)).toContain(billerId);
  });

  test('billers have valid, unique ids', async () => {
    expect(
      namedListSchema.safeParse(await listSiblingBillers()).error,
    ).toBeUndefined();
  });

  test('getBiller returns null for an unknown id', async () => {
    expect(await bills.getBiller('no-such-biller')).toBeNull();
  });

  test('a fetched bill has integer paise, an ISO date and null for absent values', async () => {
    const billSchema = z.object({
      fetchReference: z.string().min(1),
      customerName: z.string().nullable(),
      billNumber: z.string().nullable(),
      duePaise: z.int().positive(),
      dueDate: z.iso.date().nullable(),
    });
    const {bill} = await bills.fetchBill(buildBillRequest());
    expect(billSchema.safeParse(bill).error).toBeUndefined();
  });
});

describeIfConnected(pan)('PanPartner', () => {
  test('queryApplication returns a listed status for a submitted application', async () => {
    const request = buildPanRequest();
    await awaitOutcome(pan.submit(request));
    const {payload} = await pollUntilFinal(() =>
      pan.queryStatus(buildStatusQuery('pan', request)),
    );
    const {status} = await pan.queryApplication({
      reference: request.reference,
      ackNo: payload.ack_no,
      agentId: agent.id,
    });
    expect(['submitted', 'processing', 'accepted', 'rejected']).toContain(
      status,
    );
  });
});
