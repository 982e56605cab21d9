import QRCode from 'qrcode';
import { hasProblems, readWith } from '../../../protocol/problems.js';
import { holderOfLink } from '../../accounts/passwordLinks.js';
import { hashPassword } from '../../accounts/passwords.js';
import { startPortalSession } from '../../accounts/portalSessions.js';
import { withPassword } from '../../accounts/signIn.js';
import { rememberSource } from '../../accounts/throttle.js';
import { openTotp, stepOfCode } from '../../accounts/totp.js';
import { lockUser, updateUser } from '../../accounts/users.js';
import { audit } from '../../audit.js';
import { Refusal } from '../../http/errors.js';
import { writeCookie } from '../cookies.js';
import {
  codeForm,
  currentPasswordForm,
  newPasswordProblems,
} from '../forms.js';
import { needs } from '../needs.js';

const ownEntry = (action, { id, siteId }) => ({
  action,
  actorId: id,
  subjectId: id,
  siteId,
});

export default async function passwordRoutes(app) {
  const { asAccounts } = app.database;

  app.get('/password', needs('manageOwnSignIn'), (request, reply) =>
    reply.page('password'),
  );

  app.post(
    '/password',
    needs('manageOwnSignIn'),
    async ({ user, body, ip }, reply) => {
      const current = readWith(currentPasswordForm, body);
      const problems = {
        ...current.problems,
        ...newPasswordProblems(body, user.email),
      };
      if (hasProblems(problems))
        return reply.refuseForm('password', { problems });

      const attempt = {
        email: user.email,
        password: body.currentPassword,
        address: ip,
      };
      try {
        const token = await withPassword(app, attempt, async tx => {
          await updateUser(tx, user.id, {
            passwordHash: await hashPassword(body.password),
          });
          await audit(tx, ownEntry('password_changed', user));
          // The new password ended every session, this one too.
          return startPortalSession(tx, user, app.now());
        });
        return writeCookie(reply, 'session', token).finish(
          '/portal/password',
          'password_changed',
        );
      } catch (error) {
        if (error.code !== 'invalid_credentials') throw error;
        return reply.refuseForm('password', {
          problems: { currentPassword: 'password_wrong' },
        });
      }
    },
  );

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
          ownEntry(totp ? 'administrator_set_up' : 'password_reset', holder),
        );
      });
      return reply.finish(
        '/portal/sign-in',
        totp ? 'administrator_set_up' : 'password_reset',
      );
    },
  );
}
