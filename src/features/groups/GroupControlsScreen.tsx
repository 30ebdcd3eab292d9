import { Redirect, useLocalSearchParams } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/api/errorMessage';
import type { FanGroup } from '@/api/generated/api.schemas';
import { listGroupMutes, unmuteGroupMember } from '@/api/generated/fan-groups';
import { useAction } from '@/api/useAction';
import { usePagedQuery } from '@/api/usePagedQuery';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PagedSection } from '@/components/ui/PagedList';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { VStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { groupKeys, useGroup, useGroupUpdate } from './hooks/useGroups';
import { getGroupName, isModerator } from './labels';

const SLOW_MODE_SECONDS = [0, 10, 30, 60, 300];
const MIN_NAME_LENGTH = 2;

function NameField({ group }: { group: FanGroup }) {
  const { t } = useTranslation(['fanGroups', 'common']);
  const [name, setName] = useState(group.name ?? '');
  const update = useGroupUpdate(group.id, t('common:saved'));
  const isChanged = name.trim() !== (group.name ?? '');
  useUnsavedChangesGuard(isChanged);
  return (
    <VStack gap={8}>
      <TextField
        label={t('controls.name')}
        placeholder={getGroupName(group)}
        value={name}
        onChangeText={setName}
        maxLength={40}
        error={update.error ? getErrorMessage(update.error) : undefined}
      />
      {isChanged && (
        <Button
          label={t('controls.saveName')}
          isCompact
          isDisabled={name.trim().length < MIN_NAME_LENGTH}
          isLoading={update.isPending}
          onPress={() => update.run({ name })}
        />
      )}
    </VStack>
  );
}

function MutedMembers({ groupId }: { groupId: string }) {
  const { t } = useTranslation('fanGroups');
  const query = usePagedQuery(groupKeys.mutes(groupId), (cursor) =>
    listGroupMutes(groupId, { cursor }),
  );
  const unmuting = useAction((userId: string) => unmuteGroupMember(groupId, userId), {
    invalidates: [groupKeys.mutes(groupId)],
    successMessage: t('mute.ended'),
  });
  return (
    <PagedSection
      query={query}
      gap={8}
      skeleton={{ heights: [64] }}
      empty={
        <Notice icon={VolumeX} title={t('mute.emptyTitle')} message={t('mute.emptyMessage')} />
      }
      renderItem={({ user, mutedUntil }) => (
        <ListGroup>
          <ListRow
            leading={<Avatar user={user} />}
            title={user.displayName}
            subtitle={t('mute.until', { mutedUntil })}
            trailing={
              <Button
                label={t('mute.end')}
                variant="secondary"
                isCompact
                isLoading={unmuting.isPending && unmuting.input === user.id}
                onPress={() => unmuting.run(user.id)}
              />
            }
          />
        </ListGroup>
      )}
    />
  );
}

function GroupControls({ group }: { group: FanGroup }) {
  const { t } = useTranslation('fanGroups');
  const update = useGroupUpdate(group.id);
  const settings = { ...group, ...(update.isPending && update.input) };
  const slowModeOptions = SLOW_MODE_SECONDS.map((seconds) => ({
    value: seconds,
    label: seconds === 0 ? t('slowMode.off') : t('slowMode.interval', { seconds }),
  }));
  return (
    <Screen eyebrow={getGroupName(group)} title={t('controls.title')} gap={24}>
      <ListGroup>
        <SwitchRow
          icon={ShieldAlert}
          tone="danger"
          title={t('raid.title')}
          subtitle={t('raid.hint')}
          value={settings.isRaidModeOn}
          onChange={(isRaidModeOn) => update.run({ isRaidModeOn })}
        />
      </ListGroup>
      <Section title={t('slowMode.title')}>
        <AppText variant="caption" color="textSecondary">
          {t('slowMode.hint')}
        </AppText>
        <ChipGroup
          wraps
          options={slowModeOptions}
          value={settings.slowModeSeconds}
          onChange={(slowModeSeconds) => update.run({ slowModeSeconds })}
        />
      </Section>
      <Section title={t('mute.listTitle')}>
        <MutedMembers groupId={group.id} />
      </Section>
      <NameField group={group} />
    </Screen>
  );
}

export function GroupControlsScreen() {
  const { starId } = useLocalSearchParams<{ starId: string }>();
  return (
    <QueryScreen query={useGroup(starId)}>
      {(group) =>
        isModerator(group.role) ? (
          <GroupControls group={group} />
        ) : (
          <Redirect href={`/groups/${starId}`} />
        )
      }
    </QueryScreen>
  );
}
