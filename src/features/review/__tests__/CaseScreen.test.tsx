import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { CaseDetail } from '@/api/generated/api.schemas';
import { createUserSummary } from '../../../../test/factories';
import { mockApi, renderScreen } from '../../../../test/renderScreen';
import { CaseScreen } from '../CaseScreen';

const TIME = '2027-01-11T10:00:00.000Z';

const CASE: CaseDetail = {
  id: 'case-1',
  number: 4821,
  queue: 'reports',
  source: 'report',
  status: 'open',
  targetType: 'group_message',
  targetId: 'message-1',
  groupName: null,
  severity: 'high',
  category: 'scam',
  reportCount: 1,
  isAutoHidden: false,
  isQuarantined: false,
  previewUrl: null,
  claimedBy: null,
  createdAt: TIME,
  dueAt: TIME,
  text: 'Cheap tickets here',
  currentText: null,
  media: [],
  visibility: 'visible',
  surroundingMessages: [],
  signals: {
    nudityScore: null,
    abuseScore: 0.1,
    hasRuleMatch: false,
    mentionsSelfHarm: false,
    hasFlaggedImageText: false,
  },
  reports: [],
  categoryCounts: [],
  coordinationSignals: [],
  author: {
    user: createUserSummary(),
    isStaff: false,
    createdAt: TIME,
    restrictions: {
      accountStatus: 'active',
      suspendedUntil: null,
      mutedUntil: null,
      reportingRestrictedUntil: null,
      violationCount: 1,
      violationsExpireAt: TIME,
    },
    removalCount: 1,
    upheldReportCount: 0,
    dismissedReportCount: 0,
    suggestedSanction: { kind: 'mute', durationHours: 24 },
  },
  appeal: null,
  decision: null,
  isEligibleReviewer: true,
};

function renderCase(overrides: Partial<CaseDetail> = {}) {
  mockApi.onGet('/staff/cases/case-1').reply(200, { ...CASE, ...overrides });
  mockApi.onPut('/staff/cases/case-1/claim').reply(204);
  mockApi
    .onPost('/staff/cases/case-1/decision')
    .reply(200, { undoExpiresAt: TIME, nextCaseId: 'case-2' });
  renderScreen(<CaseScreen />, { account: { role: 'staff' }, params: { caseId: 'case-1' } });
}

async function removeContent(): Promise<unknown> {
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/console/cases/case-2'));
  return JSON.parse(mockApi.history.post[0]?.data);
}

describe('a case', () => {
  it('is removed in one tap with the reported rule and the suggested sanction', async () => {
    renderCase();
    expect(await removeContent()).toMatchObject({
      outcome: 'removed',
      rule: 'scam',
      sanction: { kind: 'mute', durationHours: 24 },
    });
  });

  it('suggests no sanction for someone who writes of self-harm', async () => {
    renderCase({ signals: { ...CASE.signals, mentionsSelfHarm: true } });
    expect(await removeContent()).not.toHaveProperty('sanction');
  });

  it('offers no decision while a colleague holds it', async () => {
    renderCase({ claimedBy: createUserSummary({ id: 'staff-2', displayName: 'Marek Novak' }) });
    expect(await screen.findByText('Marek Novak is reviewing this case')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
  });
});
