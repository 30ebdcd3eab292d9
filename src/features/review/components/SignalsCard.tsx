import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CaseSignals } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { IconText } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { HStack, VStack } from '@/components/ui/Stack';
import { CaseCard } from './CaseCard';

function getScoreTone(score: number) {
  if (score >= 0.7) return 'danger';
  return score >= 0.3 ? 'warning' : 'neutral';
}

function ScoreRow({ label, score }: { label: string; score: number }) {
  const tone = getScoreTone(score);
  return (
    <HStack gap={12}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <VStack isFlexible>
        <ProgressBar progress={score} label={label} tone={tone} />
      </VStack>
      <AppText
        variant="numberSmall"
        color={tone === 'neutral' ? 'textTertiary' : tone}
        align="right"
        style={styles.score}
      >{`${Math.round(score * 100)}%`}</AppText>
    </HStack>
  );
}

export function SignalsCard({ signals }: { signals: CaseSignals }) {
  const { t } = useTranslation('review');
  const { abuseScore, nudityScore } = signals;
  if (abuseScore === null && nudityScore === null) return null;
  return (
    <CaseCard title={t('signals.title')}>
      {abuseScore !== null && <ScoreRow label={t('signals.abuse')} score={abuseScore} />}
      {nudityScore !== null && <ScoreRow label={t('signals.nudity')} score={nudityScore} />}
      {signals.hasRuleMatch && (
        <IconText icon={TriangleAlert} tone="warning" text={t('signals.ruleMatch')} />
      )}
      {signals.hasFlaggedImageText && (
        <IconText icon={ScanText} tone="warning" text={t('signals.imageText')} />
      )}
      {signals.mentionsSelfHarm && (
        <IconText icon={HeartHandshake} tone="success" text={t('signals.selfHarm')} />
      )}
    </CaseCard>
  );
}

const styles = StyleSheet.create({ label: { width: '32%' }, score: { minWidth: 34 } });
