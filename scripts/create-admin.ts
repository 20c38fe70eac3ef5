import {createInterface} from 'node:readline';
import {parseArgs} from 'node:util';

import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {type Firestore, getFirestore} from 'firebase-admin/firestore';
import {z} from 'zod';

import {
  type AgentDetails,
  agentDetailsSchema,
  createLineSchema,
  OPERATOR_ACTOR_ID,
  passwordSchema,
} from '@contract';
import {initializeTranslations} from '@i18n/i18n';
import {describeInvalidInput} from '@i18n/messages';
import {createAccount} from '@server/access/accounts';
import {recordAudit} from '@server/access/audit';
import {Refusal} from '@server/core/refusal';
import {fetchAll} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';

const USAGE = `Creates an admin account, using Application Default Credentials.

npm run create-admin -- --project ID --name NAME --office NAME \\
  --mobile NUMBER --email ADDRESS --pan PAN --state CODE

The password is read twice from standard input. The first sign-in sets the PIN.`;

const OPTIONS = {
  project: {type: 'string'},
  name: {type: 'string'},
  office: {type: 'string'},
  mobile: {type: 'string'},
  email: {type: 'string'},
  pan: {type: 'string'},
  state: {type: 'string'},
  help: {type: 'boolean'},
} as const;

const optionsSchema = agentDetailsSchema.omit({shop_name: true}).extend({
  project: createLineSchema(60),
  office: agentDetailsSchema.shape.shop_name,
});

async function readPassword(): Promise<string> {
  // Without an `output` stream, a terminal echoes nothing.
  const reader = createInterface({
    input: process.stdin,
    terminal: process.stdin.isTTY,
  });
  const lines = reader[Symbol.asyncIterator]();
  const promptLine = async (prompt: string): Promise<string> => {
    process.stderr.write(prompt);
    const {value = ''} = await lines.next();
    process.stderr.write('\n');
    return value;
  };
  const password = await promptLine('Password: ');
  const repeatedPassword = await promptLine('Repeat the password: ');
  reader.close();

  if (!passwordSchema.safeParse(password).success)
    throw new Error('The password must have 8 to 128 characters.');
  if (password !== repeatedPassword) throw new Error('The passwords differ.');
  return password;
}

/** An admin is created approved. `claimPan` needs the hash key, which this script does not have. */
async function assertPanUnused(db: Firestore, pan: string): Promise<void> {
  const holders = await fetchAll(usersCollection(db).where('pan', '==', pan));
  if (holders.some(({kyc_status}) => kyc_status === 'approved'))
    throw new Error('--pan: An approved account already has this PAN.');
}

async function createAdmin(
  projectId: string,
  details: AgentDetails,
  password: string,
): Promise<void> {
  const app = initializeApp({projectId});
  try {
    const db = getFirestore(app);
    await assertPanUnused(db, details.pan);
    await createAccount(
      {db, auth: getAuth(app), clock: Date},
      {
        details,
        password,
        role: 'admin',
        parentId: null,
        onCreate: (commit, user) =>
          recordAudit(commit, {
            actor_id: OPERATOR_ACTOR_ID,
            action: 'createAdmin',
            user_id: user.id,
          }),
      },
    );
  } finally {
    await deleteApp(app);
  }
}

function describeFailure(error: Error): string {
  if (error instanceof z.ZodError) {
    const problems = error.issues.map(
      ({path, message}) =>
        `--${path.join('.')}: ${describeInvalidInput(message)}`,
    );
    return [...problems, '', USAGE].join('\n');
  }
  return error instanceof Refusal && error.reason === 'mobile_taken'
    ? '--mobile: An account already has this number.'
    : error.message;
}

async function main(): Promise<void> {
  const {values} = parseArgs({options: OPTIONS});
  if (values.help) return console.log(USAGE);
  const {project, office, ...details} = optionsSchema.parse(values);
  const password = await readPassword();
  await createAdmin(project, {...details, shop_name: office}, password);
  console.log(`Created admin ${details.mobile} in project ${project}.`);
}

initializeTranslations();
main().catch(error => {
  console.error(describeFailure(error));
  process.exitCode = 1;
});
