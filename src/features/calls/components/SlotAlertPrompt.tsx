import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import type { CallOffer } from '@/api/generated/api.schemas';
import { setCallSlotAlert } from '@/api/generated/calls';
import { useAction } from '@/api/useAction';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getFirstName } from '@/lib/format';
import { callKeys } from '../hooks/useCalls';

function useAlertToggle({ star, hasAlert }: CallOffer) {
  const { t } = useTranslation('calls');
  const toggle = useAction(() => setCallSlotAlert(star.id, { isEnabled: !hasAlert }), {
    invalidates: [callKeys.offer(star.id)],
  });
  return {
    label: t(hasAlert ? 'alert.disable' : 'alert.enable'),
    icon: hasAlert ? BellOff : Bell,
    onPress: () => toggle.run(),
  };
}

export function SlotAlertButton({ offer }: { offer: CallOffer }) {
  return <Button {...useAlertToggle(offer)} variant="plain" isCompact />;
}

/** Shown while a star has no slot on sale. */
export function SlotAlertPrompt({ offer }: { offer: CallOffer }) {
  const { t } = useTranslation('calls');
  const name = getFirstName(offer.star.displayName);
  const state = offer.hasAlert ? 'on' : 'off';
  return (
    <EmptyState
      icon={offer.hasAlert ? BellRing : Video}
      title={t(`alert.${state}.title`)}
      message={t(`alert.${state}.message`, { name })}
      action={useAlertToggle(offer)}
    />
  );
}
