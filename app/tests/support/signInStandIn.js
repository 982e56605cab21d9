import { DAY_MS } from '../../../protocol/dates.js';
import { ApiError } from '../../src/api/ApiError.js';

const REFUSALS = {
  'pending@site.example': ['not_approved', { status: 403 }],
  'wrong@site.example': ['invalid_credentials', { status: 401 }],
  'slow@site.example': ['timeout'],
};

const session = () => ({
  user: {
    id: 'officer',
    email: 'officer@site.example',
    displayName: 'Made Up',
    role: 'officer',
    siteId: 'site',
    approvalStatus: 'approved',
  },
  site: { id: 'site', name: 'Made-up site' },
  serverTime: new Date().toISOString(),
  sessionExpiresAt: new Date(Date.now() + 30 * DAY_MS).toISOString(),
});

/** Stands in for the API client: one fixed user, or the error that the address asks for. */
export const createApi = () => ({
  async login({ email }) {
    if (REFUSALS[email]) throw new ApiError(...REFUSALS[email]);
    return { ...session(), token: 'fixed-token', siteKey: 'ab'.repeat(32) };
  },
  session: async () => session(),
  logout: async () => ({}),
  download: () => Promise.reject(new ApiError('unreachable')),
  cancelAll() {},
});
