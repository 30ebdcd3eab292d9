import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/api/errorMessage';
import { TextTermKind, type TextTerm } from '@/api/generated/api.schemas';
import { deleteTextTerm, saveTextTerm } from '@/api/generated/text-check';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { HStack, VStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { formatRelativeTime } from '@/lib/format';
import { confirmAction } from '@/stores/dialogStore';
import { TextTester } from './components/TextTester';
import { termKeys, useTerms } from './hooks/useTerms';

function TermRow({ term }: { term: TextTerm }) {
  const { t } = useTranslation(['textCheck', 'common']);
  const deletion = useAction(() => deleteTextTerm(term.id), { invalidates: [termKeys.all] });
  const label = t('terms.remove', { text: term.text });
  const confirmDeletion = () =>
    confirmAction(
      {
        title: label,
        message: t('terms.removeMessage'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      },
      deletion.run,
    );
  return (
    <ListGroup>
      <ListRow
        title={term.text}
        subtitle={`${term.author.displayName} · ${formatRelativeTime(term.createdAt)}`}
        trailing={<IconButton icon={X} label={label} variant="plain" onPress={confirmDeletion} />}
      />
    </ListGroup>
  );
}

function TermForm({ kind }: { kind: TextTermKind }) {
  const { t } = useTranslation('textCheck');
  const [text, setText] = useState('');
  const saving = useAction(() => saveTextTerm({ kind, text }), {
    invalidates: [termKeys.all],
    onSuccess: () => setText(''),
    onError: () => true,
  });
  const isEmpty = text.trim() === '';
  return (
    <ActionBar>
      <HStack align="flex-start" isFlexible>
        <VStack isFlexible>
          <TextField
            label={t(`terms.${kind}.add`)}
            placeholder={t(`terms.${kind}.add`)}
            isLabelHidden
            isRounded
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => !isEmpty && saving.run()}
            error={saving.error ? getErrorMessage(saving.error) : undefined}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            maxLength={60}
          />
        </VStack>
        <IconButton
          icon={Plus}
          label={t('terms.save')}
          variant="accent"
          isDisabled={isEmpty || saving.isPending}
          onPress={saving.run}
        />
      </HStack>
    </ActionBar>
  );
}

export function TermsScreen() {
  const { t } = useTranslation(['textCheck', 'common']);
  const [kind, setKind] = useState<TextTermKind>('blocked');
  const [isTesting, setIsTesting] = useState(false);
  const options = Object.values(TextTermKind).map((value) => ({
    value,
    label: t(`terms.${value}.tab`),
  }));
  return (
    <Screen
      eyebrow={t('common:staffConsole')}
      title={t('terms.title')}
      layout="fill"
      headerRight={
        <IconButton
          icon={FlaskConical}
          label={t('tester.title')}
          onPress={() => setIsTesting(true)}
        />
      }
      toolbar={<SegmentedControl options={options} value={kind} onChange={setKind} />}
      footer={<TermForm kind={kind} />}
    >
      <PagedList
        query={useTerms(kind)}
        gap={8}
        skeleton={{ heights: [64, 64, 64] }}
        header={
          <AppText variant="caption" color="textSecondary">
            {t(`terms.${kind}.hint`)}
          </AppText>
        }
        renderItem={(term) => <TermRow key={term.id} term={term} />}
        empty={{ icon: SpellCheck, title: t('terms.emptyTitle'), message: t('terms.emptyMessage') }}
      />
      <Sheet
        isOpen={isTesting}
        onClose={() => setIsTesting(false)}
        title={t('tester.title')}
        subtitle={t('tester.hint')}
      >
        <TextTester />
      </Sheet>
    </Screen>
  );
}
