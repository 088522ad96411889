import { Command } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';

async function setOperatorRole(auth: Auth, email: string, isOperator: boolean): Promise<string> {
  const { uid, customClaims = {} } = await auth.getUserByEmail(email);
  const { operator, ...otherClaims } = customClaims;
  await auth.setCustomUserClaims(
    uid,
    isOperator ? { ...otherClaims, operator: true } : otherClaims,
  );
  // An ID token that was issued earlier would otherwise keep the claim for up to an hour.
  if (!isOperator) await auth.revokeRefreshTokens(uid);
  return uid;
}

const command = new Command('npm run grant:operator --')
  .description(
    'Gives an existing Firebase user the operator role, with Application Default Credentials.',
  )
  .argument('<email>', "the user's e-mail address")
  .requiredOption('--project <id>', 'the Firebase project')
  .option('--remove', 'remove the role, and sign the user out everywhere')
  .parse();

const [email = ''] = command.args;
const { project, remove = false } = command.opts<{ project: string; remove?: boolean }>();

setOperatorRole(getAuth(initializeApp({ projectId: project })), email, !remove).then(
  (uid) =>
    console.log(`${email} (user ${uid}) ${remove ? 'no longer has' : 'has'} the operator role.`),
  (error: Error) => command.error(`Error: ${email} in ${project}: ${error.message}`),
);
