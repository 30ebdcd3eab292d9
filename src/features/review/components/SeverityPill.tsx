import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import { useTranslation } from 'react-i18next';
import type { CaseSeverity } from '@/api/generated/api.schemas';
import { StatusPill } from '@/components/ui/Pill';

const SEVERITY_STYLES = {
  urgent: { tone: 'danger', icon: ChevronsUp },
  high: { tone: 'warning', icon: ChevronUp },
  normal: { tone: 'neutral' },
} as const;

export function SeverityPill({ severity }: { severity: CaseSeverity }) {
  const { t } = useTranslation('review');
  return <StatusPill label={t(`severities.${severity}`)} {...SEVERITY_STYLES[severity]} />;
}
