import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/Facts';
import { StatusPill } from '@/components/ui/Pill';
import { QueryView } from '@/components/ui/QueryView';
import { HStack, VStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useTextPreview } from '../hooks/useTerms';
import { MatchedText } from './MatchedText';

const RESULT_TONES = { allow: 'success', warn: 'warning', block: 'danger' } as const;

function Verdict({ text }: { text: string }) {
  const { t } = useTranslation('textCheck');
  return (
    <QueryView query={useTextPreview(text)} skeleton={{ heights: [56] }}>
      {({ result, rule, spans, score }) => (
        <VStack gap={12}>
          <HStack>
            <StatusPill label={t(`tester.results.${result}`)} tone={RESULT_TONES[result]} />
            {rule && <AppText variant="bodyStrong">{t(`rules.${rule}`)}</AppText>}
          </HStack>
          {spans.length > 0 && (
            <MatchedText text={text} spans={spans} tone={RESULT_TONES[result]} />
          )}
          <FactRow label={t('tester.score')} value={`${Math.round(score * 100)}%`} />
        </VStack>
      )}
    </QueryView>
  );
}

/** Shows staff what the check does with a sample, under the current terms. */
export function TextTester() {
  const { t } = useTranslation('textCheck');
  const [sample, setSample] = useState('');
  const text = useDebouncedValue(sample.trim());
  return (
    <>
      <TextField
        label={t('tester.label')}
        value={sample}
        onChangeText={setSample}
        multiline
        maxLength={1000}
      />
      {text !== '' && <Verdict text={text} />}
    </>
  );
}
