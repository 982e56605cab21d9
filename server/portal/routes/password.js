import { hasProblems, readWith } from '../../../protocol/problems.js';
import { entryAbout } from '../../accounts/entryAbout.js';
import { hashPassword } from '../../accounts/passwords.js';
import { startPortalSession } from '../../accounts/portalSessions.js';
import { withPassword } from '../../accounts/signIn.js';
import { updateUser } from '../../accounts/users.js';
import { audit } from '../../audit.js';
import { needs } from '../../http/gate.js';
import { writeCookie } from '../cookies.js';
import { currentPasswordForm, newPasswordProblems } from '../forms.js';

export default async function passwordRoutes(app) {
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
          await audit(tx, entryAbout(user, 'password_changed'));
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
}
