export const SITE_ROLES = ['officer', 'supervisor'];

const EVERYONE = ['stranger', 'applicant', ...SITE_ROLES, 'administrator'];

/** Who may do what. The server enforces it; the app only mirrors it. */
export const ACCESS = {
  // Signing in, applying, and pages that hold nobody's data.
  visit: EVERYONE,
  seeOwnApplication: ['applicant', ...SITE_ROLES],
  manageOwnSignIn: ['applicant', ...SITE_ROLES, 'administrator'],
  // Always within the user's own site.
  useRecords: SITE_ROLES,
  reopenForm: ['supervisor'],
  administer: ['administrator'],
};

/** A pending, rejected or withdrawn account is an applicant, whatever role it holds. */
function standingOf(user) {
  if (!user) return 'stranger';
  return user.approvalStatus === 'approved' ? user.role : 'applicant';
}

export const may = (user, action) => ACCESS[action].includes(standingOf(user));
