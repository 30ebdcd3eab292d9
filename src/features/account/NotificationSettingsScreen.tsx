import { useQueryClient } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { OptionalNotificationCategory } from '@/api/generated/api.schemas';
import { setNotificationCategoryEnabled } from '@/api/generated/settings';
import { useAction } from '@/api/useAction';
import { NOTIFICATION_CATEGORY_ICONS } from '@/components/notificationCategoryIcons';
import { ListGroup, SwitchRow } from '@/components/ui/ListRow';
import { IconText } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { accountKeys, useNotificationSettings } from './hooks/useAccountQueries';

function CategoryRow({
  category,
  isEnabled,
}: {
  category: OptionalNotificationCategory;
  isEnabled: boolean;
}) {
  const { t } = useTranslation('account');
  const queryClient = useQueryClient();
  const change = useAction(
    (nextValue: boolean) => setNotificationCategoryEnabled(category, { isEnabled: nextValue }),
    {
      onSuccess: (settings) =>
        queryClient.setQueryData(accountKeys.notificationSettings(), settings),
    },
  );
  return (
    <SwitchRow
      icon={NOTIFICATION_CATEGORY_ICONS[category]}
      title={t(`notifications.${category}.title`)}
      subtitle={t(`notifications.${category}.hint`)}
      value={change.isPending ? change.input === true : isEnabled}
      onChange={change.run}
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('notifications.title')} isTitleLarge>
      <QueryView query={useNotificationSettings()} skeleton={{ heights: [380] }}>
        {({ disabledCategories }) => (
          <ListGroup>
            {Object.values(OptionalNotificationCategory).map((category) => (
              <CategoryRow
                key={category}
                category={category}
                isEnabled={!disabledCategories.includes(category)}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
      <IconText icon={ShieldCheck} tone="success" text={t('notifications.alwaysOn')} />
    </Screen>
  );
}
