import QRCode from 'qrcode';
import { hasProblems, readWith } from '../../../protocol/problems.js';
import { entryAbout } from '../../accounts/entryAbout.js';
import { holderOfLink } from '../../accounts/passwordLinks.js';
import { hashPassword } from '../../accounts/passwords.js';
import { rememberSource } from '../../accounts/passwordTries.js';
import { openTotp, stepOfCode } from '../../accounts/totp.js';
import { lockUser, updateUser } from '../../accounts/users.js';
import { audit } from '../../audit.js';
import { Refusal } from '../../http/errors.js';
import { needs } from '../../http/gate.js';
import { codeForm, newPasswordProblems } from '../forms.js';

export default async function linkRoutes(app) {
  const { asAccounts } = app.database;

  async function holderOf(tx, token) {
    const holder = await holderOfLink(tx, token, app.now());
    if (!holder)
      throw new Refusal(404, 'link_ended', 'This link no longer works.');
    return {
      ...holder,
      totp: holder.totpSecret && openTotp(app.secretKey, holder),
    };
  }

  const showLink = async (reply, { email, totp }, problems = {}) =>
    reply.page('link', {
      email,
      problems,
      totp: totp && {
        key: totp.secret.base32.match(/.{4}/g).join(' '),
        picture: await QRCode.toDataURL(totp.toString(), { width: 400 }),
      },
    });

  app.get('/links/:token', needs('visit'), async ({ params }, reply) =>
    showLink(reply, await asAccounts(tx => holderOf(tx, params.token))),
  );

  app.post(
    '/links/:token',
    needs('visit'),
    async ({ params, body, ip }, reply) => {
      const holder = await asAccounts(tx => holderOf(tx, params.token));
      const { totp, totpSecret, email } = holder;
      const code = readWith(codeForm, body).value?.code ?? '';
      const totpLastStep = totp && stepOfCode(totp, code, app.now());
      const problems = {
        ...newPasswordProblems(body, email),
        ...(totp && totpLastStep === null && { code: 'code_wrong' }),
      };
      if (hasProblems(problems))
        return showLink(reply.code(400), holder, problems);

      const passwordHash = await hashPassword(body.password);
      await asAccounts(async tx => {
        // Read again under the lock, so that the link works once even when sent twice at once.
        await lockUser(tx, holder.id);
        await holderOf(tx, params.token);
        await updateUser(tx, holder.id, {
          passwordHash,
          totpSecret,
          totpLastStep,
        });
        await rememberSource(app, tx, { email, address: ip });
        await audit(
          tx,
          entryAbout(holder, totp ? 'administrator_set_up' : 'password_reset'),
        );
      });
      return reply.finish(
        '/portal/sign-in',
        totp ? 'administrator_set_up' : 'password_reset',
      );
    },
  );
}
