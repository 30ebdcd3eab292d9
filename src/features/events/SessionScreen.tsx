import { useLocalSearchParams } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import type { LearningSession } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { QueryScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import { colors } from '@/constants/theme';
import { getFirstName } from '@/lib/format';
import { LinkBar } from './components/EventActionBar';
import { EventDetail } from './components/EventDetail';
import { FeatureRow } from './components/FeatureRow';
import { getAttendance } from './eventKinds';
import { useLearningSession } from './hooks/useEvents';

const RESULT_STYLES = {
  passed: { icon: Award, tone: 'success' },
  eligible: { icon: Hourglass, tone: 'warning' },
  ineligible: { icon: Clock, tone: 'neutral' },
} as const;

function getResult({ seat, requiredSeconds }: LearningSession) {
  if (seat?.certificateId) return 'passed';
  return (seat?.attendedSeconds ?? 0) >= requiredSeconds ? 'eligible' : 'ineligible';
}

function SessionDetail({ session }: { session: LearningSession }) {
  const { t } = useTranslation('events');
  const { seat, durationMin, taughtCount, occupation } = session;
  const result = getResult(session);
  const values = {
    name: getFirstName(session.star.displayName),
    requiredMin: Math.ceil(session.requiredSeconds / 60),
    durationMin,
  };
  const resultNotice = (
    <Notice
      {...RESULT_STYLES[result]}
      title={t('certificate.attended', {
        ...getAttendance(seat?.attendedSeconds ?? 0, durationMin),
        durationMin,
      })}
      message={t(`result.${result}`, values)}
    />
  );
  const certificateBar = (
    <LinkBar
      label={t('certificate.open')}
      icon={Award}
      path={`/certificates/${seat?.certificateId}`}
    />
  );

  return (
    <EventDetail
      event={session}
      starCaption={
        taughtCount > 0 ? `${occupation} · ${t('taught', { count: taughtCount })}` : occupation
      }
      notice={seat && session.status === 'ended' ? resultNotice : undefined}
      footer={result === 'passed' ? certificateBar : undefined}
    >
      {session.objectives.length > 0 && (
        <Section title={t('objectives')}>
          {session.objectives.map((objective, index) => (
            <HStack key={index} gap={10}>
              <Check size={16} color={colors.success} />
              <AppText color="textSecondary" isFlexible>
                {objective}
              </AppText>
            </HStack>
          ))}
        </Section>
      )}
      <FeatureRow
        icon={Award}
        title={t('certificate.earn')}
        text={t('certificate.earnTerms', values)}
      />
    </EventDetail>
  );
}

export function SessionScreen() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <QueryScreen query={useLearningSession(sessionId)}>
      {(session) => <SessionDetail session={session} />}
    </QueryScreen>
  );
}
