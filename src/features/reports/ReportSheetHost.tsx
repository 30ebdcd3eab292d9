import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/Sheet';
import { getFirstName } from '@/lib/format';
import { ReportForm } from './components/ReportForm';
import { useReportStore } from './reportStore';

const closeSheet = () => useReportStore.setState({ target: null });

/** Shows what `openReportSheet` asks for. */
export function ReportSheetHost() {
  const { t } = useTranslation('reports');
  const target = useReportStore((state) => state.target);
  const subtitle = target?.author
    ? t('anonymousTo', { name: getFirstName(target.author.displayName) })
    : t('anonymous');
  return (
    <Sheet isOpen={target !== null} onClose={closeSheet} title={t('title')} subtitle={subtitle}>
      {target && <ReportForm key={target.targetId} target={target} onSent={closeSheet} />}
    </Sheet>
  );
}
