import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';
import { ReportCategory, type LiveCall } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { colors, sizes } from '@/constants/theme';
import { getFirstName } from '@/lib/format';

interface SafetySheetProps {
  call: LiveCall;
  isOpen: boolean;
  onClose: () => void;
  onReport: (category: ReportCategory) => void;
}

/** Choosing a reason is the second and last tap. */
export function SafetySheet({ call, isOpen, onClose, onReport }: SafetySheetProps) {
  const { t } = useTranslation('liveCalls');
  const name = getFirstName(call.partner.displayName);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('safety.title')}
      subtitle={t('safety.subtitle', { name })}
    >
      <ListGroup>
        {Object.values(ReportCategory).map((category) => (
          <ListRow
            key={category}
            title={t(`safety.categories.${category}`)}
            trailing={<PhoneOff size={sizes.icon} color={colors.danger} />}
            onPress={() => onReport(category)}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        {t(`safety.terms.${call.side}`, { name })}
      </AppText>
      <Button label={t('stay')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
