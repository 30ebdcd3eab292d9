import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallSettings } from '@/api/generated/api.schemas';
import { saveCallSettings } from '@/api/generated/calls';
import { useAction } from '@/api/useAction';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, SwitchRow } from '@/components/ui/ListRow';
import { HStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { callKeys } from '../hooks/useCalls';

const MAX_TOPIC_COUNT = 10;

interface CallSettingsFormProps {
  settings: CallSettings;
  onSaved: () => void;
}

export function CallSettingsForm({ settings, onSaved }: CallSettingsFormProps) {
  const { t } = useTranslation(['calls', 'common']);
  const [isPaused, setIsPaused] = useState(settings.isPaused);
  const [topics, setTopics] = useState(settings.excludedTopics);
  const [topicText, setTopicText] = useState('');
  // A topic that was typed and not yet added is saved too.
  const excludedTopics = [...new Set([...topics, topicText.trim()])].filter(Boolean);
  const saving = useAction(() => saveCallSettings({ isPaused, excludedTopics }), {
    invalidates: [callKeys.all],
    successMessage: t('common:saved'),
    onSuccess: onSaved,
  });

  function addTopic() {
    setTopics(excludedTopics);
    setTopicText('');
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('settings.pause')}
          subtitle={t('settings.pauseHint')}
          value={isPaused}
          onChange={setIsPaused}
        />
      </ListGroup>
      <TextField
        label={t('settings.topics')}
        placeholder={t('settings.topicPlaceholder')}
        hint={t('settings.topicsHint', { maxCount: MAX_TOPIC_COUNT })}
        maxLength={40}
        editable={topics.length < MAX_TOPIC_COUNT}
        value={topicText}
        onChangeText={setTopicText}
        onSubmitEditing={addTopic}
        trailing={
          <IconButton
            icon={Plus}
            label={t('settings.addTopic')}
            variant="plain"
            onPress={addTopic}
          />
        }
      />
      {topics.length > 0 && (
        <HStack wraps style={{ rowGap: 0 }}>
          {topics.map((topic) => (
            <Chip
              key={topic}
              label={topic}
              icon={X}
              onPress={() => setTopics(topics.filter((entry) => entry !== topic))}
            />
          ))}
        </HStack>
      )}
      <Button label={t('common:save')} isLoading={saving.isPending} onPress={() => saving.run()} />
    </>
  );
}
