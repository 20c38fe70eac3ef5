/** Low, so that agents pass the threshold within a short run. No run crosses a financial year. */
export const TAX_SETTINGS = {tds_percent: 30, tds_threshold_paise: 2000};

function applyCredit(account, key, amountPaise) {
  const {tds_percent, tds_threshold_paise} = TAX_SETTINGS;
  account.commissionPaise += amountPaise;
  let keptPaise = amountPaise;
  if (account.commissionPaise > tds_threshold_paise) {
    const liabilityPaise = Math.floor(
      (account.commissionPaise * tds_percent) / 100,
    );
    const taxPaise = Math.max(
      0,
      Math.min(keptPaise, liabilityPaise - account.taxPaise),
    );
    account.taxPaise += taxPaise;
    keptPaise -= taxPaise;
  }
  const recoveredPaise = Math.min(keptPaise, account.deferredPaise);
  account.deferredPaise -= recoveredPaise;
  account.keptByKey.set(key, keptPaise - recoveredPaise);
}

function applyReversal(account, key, amountPaise) {
  account.commissionPaise -= amountPaise;
  account.deferredPaise += amountPaise - account.keptByKey.get(key);
}

/**
 * Each agent's commission, tax and deferred commission, by user id. Tax depends on the order in which
 * concurrent commissions commit, so it replays the commission rows of `ledger`. It reads no tax row.
 */
export function computeTaxAccounts(model, ledger) {
  const accounts = new Map();
  const rows = ledger
    .filter(({reason}) => reason === 'commission' || reason === 'earnings')
    .sort((left, right) => left.seq - right.seq);
  for (const {user_id, type, reason, ref_id, amount_paise} of rows) {
    const account = accounts.get(user_id) ?? {
      commissionPaise: model.priorCommissions.get(user_id) ?? 0,
      taxPaise: 0,
      deferredPaise: 0,
      keptByKey: new Map(),
    };
    accounts.set(user_id, account);
    if (type === 'credit') applyCredit(account, ref_id, amount_paise);
    else if (reason === 'earnings') account.commissionPaise -= amount_paise;
    else applyReversal(account, ref_id, amount_paise);
  }
  return accounts;
}

export function listTaxMovements(taxAccounts) {
  return [...taxAccounts].flatMap(([userId, {taxPaise, deferredPaise}]) => [
    {
      cause: 'tax',
      from: `agent:${userId}`,
      to: 'company:tax_withheld',
      amountPaise: taxPaise,
    },
    {
      cause: 'tax',
      from: 'expense:commission',
      to: `agent:${userId}`,
      amountPaise: deferredPaise,
    },
  ]);
}
