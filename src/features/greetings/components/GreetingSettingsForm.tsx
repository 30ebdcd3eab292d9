import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GreetingSettings } from '@/api/generated/api.schemas';
import { saveGreetingSettings } from '@/api/generated/greetings';
import { useAction } from '@/api/useAction';
import { Button } from '@/components/ui/Button';
import { ListGroup, SwitchRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { PriceTierField } from '@/features/payments/components/PriceTierField';
import { greetingKeys } from '../hooks/useGreetings';

const DEFAULT_MAX_OPEN_ORDERS = 10;

interface GreetingSettingsFormProps {
  initialSettings: GreetingSettings;
  onSaved: () => void;
}

export function GreetingSettingsForm({ initialSettings, onSaved }: GreetingSettingsFormProps) {
  const { t } = useTranslation(['greetings', 'common']);
  const [settings, setSettings] = useState(initialSettings);
  const changeSettings = (changes: Partial<GreetingSettings>) =>
    setSettings({ ...settings, ...changes });
  const saving = useAction(() => saveGreetingSettings(settings), {
    invalidates: [greetingKeys.all],
    successMessage: t('common:saved'),
    onSuccess: onSaved,
  });
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('settings.enable')}
          value={settings.isEnabled}
          onChange={(isEnabled) => changeSettings({ isEnabled })}
        />
        <SwitchRow
          title={t('settings.cap')}
          subtitle={t('settings.capHint')}
          value={settings.maxOpenOrders !== null}
          onChange={(isCapped) =>
            changeSettings({ maxOpenOrders: isCapped ? DEFAULT_MAX_OPEN_ORDERS : null })
          }
        />
      </ListGroup>
      {settings.maxOpenOrders !== null && (
        <Stepper
          label={t('settings.cap')}
          value={settings.maxOpenOrders}
          minimum={1}
          maximum={500}
          formatValue={(count) => t('settings.capValue', { count })}
          onChange={(maxOpenOrders) => changeSettings({ maxOpenOrders })}
        />
      )}
      <PriceTierField
        value={settings.priceCents}
        onChange={(priceCents) => changeSettings({ priceCents })}
      />
      <Button label={t('common:save')} isLoading={saving.isPending} onPress={() => saving.run()} />
    </>
  );
}
