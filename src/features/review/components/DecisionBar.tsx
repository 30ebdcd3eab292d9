import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CaseDetail, DecisionOutcome, SanctionKind } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field, fieldStyles } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { createDecisionDraft, type DecisionDraft } from '../decisionDraft';
import { useCaseDecision } from '../hooks/useCaseDecision';
import { useSanctionLabels } from '../hooks/useSanctionLabels';
import { DecisionFields, NoteField } from './DecisionFields';

const CASE_SANCTION_KINDS: (SanctionKind | undefined)[] = [
  undefined,
  'warning',
  'mute',
  'suspension',
  'ban',
];

interface DraftEditorProps {
  detail: CaseDetail;
  initialDraft: DecisionDraft;
  onChange: (draft: DecisionDraft) => void;
}

/** Has its own copy of the draft, because props reach a sheet's portal one render late. */
function DraftEditor({ detail, initialDraft, onChange }: DraftEditorProps) {
  const [draft, setDraft] = useState(initialDraft);

  function changeDraft(nextDraft: DecisionDraft) {
    setDraft(nextDraft);
    onChange(nextDraft);
  }

  if (detail.appeal) return <NoteField draft={draft} onChange={changeDraft} />;
  return (
    <DecisionFields
      draft={draft}
      onChange={changeDraft}
      sanctionKinds={detail.author.isStaff ? [undefined] : CASE_SANCTION_KINDS}
      suggestion={createDecisionDraft(detail).sanction}
    />
  );
}

function getButtonLabelSet({ appeal, targetType }: CaseDetail) {
  if (appeal) return 'appeal';
  return targetType === 'call' || targetType === 'profile' ? 'conduct' : 'content';
}

export function DecisionBar({ detail }: { detail: CaseDetail }) {
  const { t } = useTranslation(['review', 'sanctions', 'common']);
  const { formatSanction } = useSanctionLabels();
  const decision = useCaseDecision(detail);
  const [editedDraft, setEditedDraft] = useState<DecisionDraft>();
  const [isEditing, setIsEditing] = useState(false);
  const draft = editedDraft ?? createDecisionDraft(detail);
  const labelSet = getButtonLabelSet(detail);
  const isAppeal = labelSet === 'appeal';
  const draftLabel = t(isAppeal ? 'decision.reply' : 'decision.reason');

  const getButtonProps = (outcome: DecisionOutcome) => ({
    label: t(`decision.${labelSet}.${outcome}`),
    isFlexible: true,
    isLoading: decision.isPending && decision.input?.outcome === outcome,
    onPress: () => decision.run({ ...draft, outcome }),
  });

  const draftField = (
    <Field label={draftLabel}>
      <Touchable
        aria-label={draftLabel}
        style={[fieldStyles.box, styles.field]}
        onPress={() => setIsEditing(true)}
      >
        <VStack isFlexible>
          <AppText
            numberOfLines={1}
            color={isAppeal && draft.note === '' ? 'textTertiary' : 'textPrimary'}
          >
            {isAppeal
              ? draft.note || t('decision.addReply')
              : t(`sanctions:rules.${draft.rule}.title`)}
          </AppText>
          {!isAppeal && (
            <AppText variant="footnote" color="warning" numberOfLines={1}>
              {formatSanction(draft.sanction)}
            </AppText>
          )}
        </VStack>
        <ChevronDown size={18} color={colors.textSecondary} />
      </Touchable>
    </Field>
  );

  return (
    <ActionBar header={draftField}>
      <Button {...getButtonProps('approved')} icon={Check} variant="secondary" />
      <Button
        {...getButtonProps('removed')}
        icon={labelSet === 'content' ? Trash : Scale}
        variant="danger"
      />
      <Sheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={t(isAppeal ? 'decision.replyTitle' : 'decision.reasonTitle')}
      >
        <DraftEditor detail={detail} initialDraft={draft} onChange={setEditedDraft} />
        <Button label={t('common:done')} onPress={() => setIsEditing(false)} />
      </Sheet>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: 6 } });
