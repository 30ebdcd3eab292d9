import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/useIsOnline';
import { Button, type ButtonProps } from '@/components/ui/Button';

interface PayButtonProps extends Pick<ButtonProps, 'onPress' | 'isLoading' | 'isDisabled'> {
  amountCents: number;
}

export function PayButton({ amountCents, isDisabled, ...props }: PayButtonProps) {
  const { t } = useTranslation('shop');
  const isOnline = useIsOnline();
  return (
    <Button
      {...props}
      label={t('pay', { amountCents })}
      icon={Lock}
      isFlexible
      isDisabled={isDisabled || !isOnline}
    />
  );
}
