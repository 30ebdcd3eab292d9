import { useQueryClient } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage, showError } from '@/api/errorMessage';
import type { ReportCategory } from '@/api/generated/api.schemas';
import { blockUser } from '@/api/generated/blocks';
import { createReport } from '@/api/generated/reports';
import { useAction } from '@/api/useAction';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListGroup, SwitchRow } from '@/components/ui/ListRow';
import { HStack, VStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { getFirstName } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { useAccount } from '@/stores/authStore';
import { useDraft } from '@/stores/draftStore';
import type { ReportTarget } from '../reportStore';
import { CategoryList } from './CategoryList';

function ReportedItem({ target: { author, text } }: { target: ReportTarget }) {
  if (!text) return null;
  return (
    <Card style={styles.item}>
      <HStack gap={12}>
        {author && <Avatar user={author} size={36} />}
        <VStack isFlexible>
          {author && (
            <AppText variant="footnote" color="textTertiary" numberOfLines={1}>
              {author.displayName}
            </AppText>
          )}
          <AppText numberOfLines={2}>{text}</AppText>
        </VStack>
      </HStack>
    </Card>
  );
}

export function ReportForm({ target, onSent }: { target: ReportTarget; onSent: () => void }) {
  const { t } = useTranslation('reports');
  const { targetType, targetId, author } = target;
  const { isStar } = useAccount();
  const queryClient = useQueryClient();
  const [category, setCategory] = useState<ReportCategory>();
  const [note, setNote] = useDraft(`report:${targetId}`);
  const [blocksAuthor, setBlocksAuthor] = useState(false);
  const staysVisible = targetType === 'call' || targetType === 'profile';

  const report = useAction(
    (category: ReportCategory) => createReport({ targetType, targetId, category, note }),
    {
      async onSuccess() {
        showToast({ message: t('sent') });
        // The report is filed whether or not the block succeeds.
        if (author && blocksAuthor) await blockUser(author.id).catch(showError);
        setNote('');
        onSent();
        target.onReported?.();
        void queryClient.invalidateQueries();
      },
      onError: () => true,
    },
  );

  return (
    <>
      <ReportedItem target={target} />
      <CategoryList value={category} onChange={setCategory} />
      <TextField
        label={t('note')}
        placeholder={t('note')}
        isLabelHidden
        value={note}
        onChangeText={setNote}
        maxLength={500}
      />
      {author && (
        <ListGroup>
          <SwitchRow
            title={t('alsoBlock', { name: getFirstName(author.displayName) })}
            subtitle={t(isStar ? 'alsoBlockHintStar' : 'alsoBlockHint')}
            icon={Ban}
            tone="danger"
            value={blocksAuthor}
            onChange={setBlocksAuthor}
          />
        </ListGroup>
      )}
      <VStack gap={8}>
        <Button
          label={t('send')}
          isDisabled={!category}
          isLoading={report.isPending}
          onPress={() => category && report.run(category)}
        />
        {report.error ? (
          <AppText role="alert" variant="caption" color="danger" align="center">
            {getErrorMessage(report.error)}
          </AppText>
        ) : (
          <AppText variant="footnote" color="textTertiary" align="center">
            {t(staysVisible ? 'reviewPromise' : 'hidePromise')}
          </AppText>
        )}
      </VStack>
    </>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: 10, paddingHorizontal: 12 } });
