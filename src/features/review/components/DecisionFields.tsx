import { useTranslation } from 'react-i18next';
import { DecisionRule, type SanctionInput, type SanctionKind } from '@/api/generated/api.schemas';
import { ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import type { DecisionDraft } from '../decisionDraft';
import { useSanctionLabels } from '../hooks/useSanctionLabels';

/** The first duration is the default. */
const DURATION_HOURS: Partial<Record<SanctionKind, number[]>> = {
  mute: [24, 1, 72, 168],
  suspension: [168, 24, 720],
  report_restriction: [720, 24, 168],
};

interface DraftProps {
  draft: DecisionDraft;
  onChange: (draft: DecisionDraft) => void;
}

export function NoteField({ draft, onChange }: DraftProps) {
  const { t } = useTranslation('review');
  return (
    <TextField
      label={t('fields.note')}
      value={draft.note}
      onChangeText={(note) => onChange({ ...draft, note })}
      multiline
      maxLength={300}
    />
  );
}

interface DecisionFieldsProps extends DraftProps {
  /** `undefined` stands for a removal without a sanction. */
  sanctionKinds: (SanctionKind | undefined)[];
  suggestion: SanctionInput | undefined;
}

export function DecisionFields({
  draft,
  onChange,
  sanctionKinds,
  suggestion,
}: DecisionFieldsProps) {
  const { t } = useTranslation(['review', 'sanctions']);
  const { formatHours, formatSanction } = useSanctionLabels();
  const { sanction } = draft;
  const durations = sanction && DURATION_HOURS[sanction.kind];
  const selectKind = (kind: SanctionKind | undefined) =>
    onChange({ ...draft, sanction: kind && { kind, durationHours: DURATION_HOURS[kind]?.[0] } });
  return (
    <>
      <Field label={t('fields.rule')}>
        <ChipGroup
          wraps
          options={Object.values(DecisionRule).map((value) => ({
            value,
            label: t(`sanctions:rules.${value}.name`),
          }))}
          value={draft.rule}
          onChange={(rule) => onChange({ ...draft, rule })}
        />
      </Field>
      <Field
        label={t('fields.sanction')}
        hint={t('fields.suggestion', { sanction: formatSanction(suggestion) })}
      >
        <ChipGroup
          wraps
          options={sanctionKinds.map((value) => ({
            value,
            label: t(`sanctionKinds.${value ?? 'none'}`),
          }))}
          value={sanction?.kind}
          onChange={selectKind}
        />
      </Field>
      {durations && (
        <Field label={t('fields.duration')}>
          <ChipGroup
            wraps
            options={[...durations]
              .sort((first, second) => first - second)
              .map((value) => ({ value, label: formatHours(value) }))}
            value={sanction.durationHours}
            onChange={(durationHours) =>
              onChange({ ...draft, sanction: { ...sanction, durationHours } })
            }
          />
        </Field>
      )}
      <NoteField draft={draft} onChange={onChange} />
    </>
  );
}
